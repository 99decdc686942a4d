export const agreement = () => ({});
