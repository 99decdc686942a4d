export const itemsTopic = () => ({});
