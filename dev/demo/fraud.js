export const loadFraud = async () => {};
