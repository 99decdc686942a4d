export const useChatSync = () => {};
