import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import ItemForm from '../../components/items/ItemForm';
import { useItem } from '../../hooks/items';

const EditItemScreen = ({ route }) => (
  <Screen title="Edit item">
    <Scroller>
      <QueryView query={useItem(route.params.id)}>{(item) => <ItemForm item={item} />}</QueryView>
    </Scroller>
  </Screen>
);

export default EditItemScreen;
