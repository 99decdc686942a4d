export const maintenanceTopic = () => ({});
