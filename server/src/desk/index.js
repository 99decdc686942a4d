export const deskTopic = () => ({});
