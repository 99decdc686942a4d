export const adsTopic = () => ({});
