export const loadSearches = async () => {};
