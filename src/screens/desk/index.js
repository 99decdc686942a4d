export const deskScreens = [];
