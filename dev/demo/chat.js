export const loadChat = async () => {};
