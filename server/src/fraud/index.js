export const fraudTopic = () => ({});
