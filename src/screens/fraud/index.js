export const fraudScreens = [];
