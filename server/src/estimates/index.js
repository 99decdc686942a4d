export const estimatesTopic = () => ({});
