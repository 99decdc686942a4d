export const communityTopic = () => ({});
