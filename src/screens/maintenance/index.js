export const maintenanceScreens = [];
