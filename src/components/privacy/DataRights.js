import { ActivityIndicator } from 'react-native';
import { useDataDownload } from '../../hooks/privacy';
import { colors } from '../../theme';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export const DELETE_ROW = { icon: 'delete-outline', tone: 'danger', title: 'Delete my account' };

const DataRights = ({ onDelete }) => {
  const { mutate, isPending } = useDataDownload();

  return (
    <Card flush>
      <ListRow
        icon="download-outline"
        title="Download my data"
        detail={isPending ? 'Putting it together…' : 'All your records, in one file'}
        trailing={isPending && <ActivityIndicator aria-hidden color={colors.action} />}
        disabled={isPending}
        onPress={() => mutate()}
      />
      <ListRow {...DELETE_ROW} detail="See what goes and what stays" onPress={onDelete} />
    </Card>
  );
};

export default DataRights;
