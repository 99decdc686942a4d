export const propertyChecksTopic = () => ({});
