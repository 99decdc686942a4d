import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { warningFor } from '../../../rules/chat';
import Notice from '../common/Notice';

const MessageWarning = ({ message: { text } }) => {
  const warning = useMemo(() => warningFor(text ?? ''), [text]);
  return warning && <Notice tone="caution" {...warning} style={styles.warning} />;
};

const styles = StyleSheet.create({
  warning: { marginBottom: 4, padding: 10 },
});

export default MessageWarning;
