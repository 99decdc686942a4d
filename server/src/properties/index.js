export const propertiesTopic = () => ({});
