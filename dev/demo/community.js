export const loadCommunity = async () => {};
