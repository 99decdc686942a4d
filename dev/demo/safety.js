export const loadSafety = async () => {};
