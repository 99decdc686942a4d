export const loadAgreements = async () => {};
