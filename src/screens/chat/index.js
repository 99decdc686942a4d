export const chatScreens = [];
