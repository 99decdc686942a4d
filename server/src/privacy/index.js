export const privacyTopic = () => ({});
