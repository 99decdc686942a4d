import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { MAX_SEARCH_LENGTH } from '../../../rules/items';
import IconButton from '../common/IconButton';
import TextBox from '../common/TextBox';

const TYPING_PAUSE_MS = 300;

/** `onSearch` is given the words when typing pauses, or undefined once there are none. */
const WordSearch = ({ initialWords = '', onSearch }) => {
  const [typed, setTyped] = useState(initialWords);
  const search = useDebouncedCallback(
    (text) => onSearch(text.trim() || undefined),
    TYPING_PAUSE_MS,
  );

  const type = (text) => {
    setTyped(text);
    search(text);
  };

  const clear = () => {
    type('');
    search.flush();
  };

  return (
    <TextBox
      label="Search the market"
      icon="magnify"
      placeholder="Fridge, sofa, अलमारी…"
      value={typed}
      maxLength={MAX_SEARCH_LENGTH}
      enterKeyHint="search"
      onChangeText={type}
      onSubmitEditing={search.flush}
      trailing={
        typed !== '' && (
          <IconButton icon="close" label="Clear the words" onPress={clear} style={styles.clear} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  clear: { marginRight: -10 },
});

export default WordSearch;
