export const agreementScreens = [];
