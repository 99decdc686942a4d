export const loadDesk = async () => {};
