export const loadItems = async () => {};
