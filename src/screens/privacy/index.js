export const privacyScreens = [];
