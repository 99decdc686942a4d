export const estimateScreens = [];
