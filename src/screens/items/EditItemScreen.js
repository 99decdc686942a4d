import ItemForm from '../../components/items/ItemForm';
import { itemView } from '../../components/items/itemView';
import EditPage from '../../components/publishing/EditPage';

const EditItemScreen = ({ route }) => (
  <EditPage view={itemView} id={route.params.id}>
    {(item) => <ItemForm item={item} />}
  </EditPage>
);

export default EditItemScreen;
