import IconButton from '../common/IconButton';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';
import OwnRow from './OwnRow';

/** My listings or my items. The `empty` state's action also adds one from the title bar. */
const OwnList = ({ view, title, empty }) => (
  <Screen
    title={title}
    actions={<IconButton icon="plus" label="Add" onPress={empty.action.onPress} />}
  >
    <PagedList
      query={view.hooks.useMine()}
      renderRow={(record) => <OwnRow view={view} record={record} />}
      empty={empty}
    />
  </Screen>
);

export default OwnList;
