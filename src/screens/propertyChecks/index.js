export const propertyCheckScreens = [];
