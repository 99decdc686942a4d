import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { describeFilters, searchTitle } from '../../../rules/searches';
import { useRemoveSearch } from '../../hooks/searches';
import { colors } from '../../theme';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** A saved search. A tap runs it again. */
const AlertRow = ({ search }) => {
  const navigation = useNavigation();
  const { remove, isPending } = useRemoveSearch();
  const title = searchTitle(search);

  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('SearchMatches', { id: search.id })}
        style={styles.summary}
      >
        <IconDisc icon="bell-check" />
        <Stack gap={2} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="meta">{describeFilters(search.filters).join(' · ') || 'No filters'}</Text>
          <Text variant="label" color={colors.action}>
            See matches
          </Text>
        </Stack>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${title}`}
        color={colors.secondary}
        disabled={isPending}
        onPress={() => remove(search)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 4, paddingRight: 4 },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 12 },
});

export default AlertRow;
