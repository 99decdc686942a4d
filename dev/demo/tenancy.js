export const loadTenancy = async () => {};
