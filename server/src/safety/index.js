export const safetyTopic = () => ({});
