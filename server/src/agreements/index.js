export const agreementsTopic = () => ({});
