const InviteCards = () => null;

export default InviteCards;
