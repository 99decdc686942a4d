export const loadEstimates = async () => {};
