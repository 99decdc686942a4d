export const availabilityTopic = () => ({});
