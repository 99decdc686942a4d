export const loadShield = async () => {};
