const ChatButton = () => null;

export default ChatButton;
