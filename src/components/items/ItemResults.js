const ItemResults = () => null;

export default ItemResults;
