export const vettingTopic = () => ({});
