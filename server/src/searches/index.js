export const searchesTopic = () => ({});
