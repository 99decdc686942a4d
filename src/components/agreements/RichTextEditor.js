import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '../../../rules/time';
import { useParts } from '../../context/parts';
import { colors, space } from '../../theme';
import Skeleton from '../common/Skeleton';
import Stack from '../common/Stack';
import StateMessage from '../common/StateMessage';
import FormatBar from './FormatBar';

const PATIENCE = 6 * SECOND;

// A frame cannot say that its script failed to load, so a long wait is taken to mean that.
const Opening = ({ onRetry }) => {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), PATIENCE);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.opening]}>
      {isLate ? (
        <StateMessage
          icon="cloud-alert-outline"
          tone="neutral"
          title="The editor has not opened yet"
          message="Your text is kept. Check your connection and try again."
          action={{ title: 'Retry', icon: 'refresh', onPress: onRetry }}
        />
      ) : (
        <Skeleton />
      )}
    </View>
  );
};

const post = (frame, message) => frame.current.post(JSON.stringify(message));

/** Edits `body`, which is HTML. Every edit comes out at once, so a page that dies loses nothing. */
const RichTextEditor = ({ body, isEdited, onEdit }) => {
  const { EditorFrame } = useParts();
  const frame = useRef(null);
  const [tools, setTools] = useState(null);
  const [tries, setTries] = useState(0);
  const isOpen = tools !== null;

  // While there are no edits to lose, the page follows the saved body.
  useEffect(() => {
    if (isOpen && !isEdited) post(frame, { type: 'load', body });
  }, [isOpen, isEdited, body]);

  const receive = (text) => {
    const message = JSON.parse(text);
    if (message.type === 'ready') post(frame, { type: 'load', body });
    if (message.type === 'tools') setTools(message);
    if (message.type === 'edit') onEdit(message.body);
  };

  return (
    <>
      <FormatBar tools={tools} onCommand={(command) => post(frame, { type: 'run', command })} />
      <Stack key={tries} grow>
        <EditorFrame ref={frame} onMessage={receive} />
        {!isOpen && <Opening onRetry={() => setTries(tries + 1)} />}
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({
  opening: { backgroundColor: colors.page, padding: space.gutter },
});

export default RichTextEditor;
