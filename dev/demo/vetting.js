export const loadVetting = async () => {};
