export const estimate = () => ({});
