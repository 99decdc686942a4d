export const loadAds = async () => {};
