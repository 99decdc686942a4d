export const chatTopic = () => ({});
