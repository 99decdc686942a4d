export const loadPropertyChecks = async () => {};
