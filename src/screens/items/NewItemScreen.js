import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import ItemForm from '../../components/items/ItemForm';

const NewItemScreen = () => (
  <Screen title="Sell an item">
    <Scroller>
      <ItemForm />
    </Scroller>
  </Screen>
);

export default NewItemScreen;
