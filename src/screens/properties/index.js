export const propertyScreens = [];
