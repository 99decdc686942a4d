export const itemScreens = [];
