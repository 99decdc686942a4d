import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { readSearch, searchInput } from '../../../rules/fraud';
import { colors, space } from '../../theme';
import IconButton from '../common/IconButton';
import Scroller from '../common/Scroller';
import Stack from '../common/Stack';
import Text from '../common/Text';
import TextBox from '../common/TextBox';
import KnownTricks from './KnownTricks';
import RegisterResults from './RegisterResults';
import VictimHelp from './VictimHelp';

const TYPING_PAUSE_MS = 400;

const RegisterLookup = ({ typed, onType }) => {
  const [q, { flush }] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data, error } = searchInput.safeParse({ q });

  return (
    <>
      <Stack gap={6} style={styles.box}>
        <TextBox
          label="Phone number, UPI ID or name"
          placeholder="Phone number, UPI ID or name"
          icon="magnify"
          value={typed}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onType}
          onSubmitEditing={() => flush()}
          trailing={
            typed !== '' && (
              <IconButton
                icon="close"
                label="Clear"
                onPress={() => onType('')}
                style={styles.clear}
              />
            )
          }
        />
        {error && q !== '' && (
          <Text variant="meta" aria-live="polite">
            {error.issues[0].message}
          </Text>
        )}
      </Stack>
      {data ? (
        <RegisterResults asked={readSearch(data.q)} />
      ) : (
        <Scroller>
          <Text variant="meta">A moderator has confirmed every entry here.</Text>
          <VictimHelp />
          <KnownTricks />
        </Scroller>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  box: {
    backgroundColor: colors.white,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingBottom: 10,
    paddingHorizontal: space.gutter,
  },
  clear: { marginRight: -10 },
});

export default RegisterLookup;
