export const shieldTopic = () => ({});
