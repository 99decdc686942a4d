const AreaSafetyCard = () => null;

export default AreaSafetyCard;
