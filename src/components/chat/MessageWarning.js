import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { warningFor } from '../../../rules/chat';
import { CONFIRMED_SENDER, firstNamedIn } from '../../../rules/shield';
import Notice from '../common/Notice';
import { TRICKS } from '../fraud/KnownTricks';
import ScamWarning from './ScamWarning';

const inRegister = (title) => ({ icon: 'alert-octagon', title, isConfirmed: true });
const HEADINGS = {
  ...TRICKS,
  payment_code: { icon: 'qrcode', title: 'This code takes money from you' },
  confirmed_phone: inRegister('A known fraudster’s number'),
  confirmed_upi: inRegister('A known fraudster’s UPI ID'),
};
// An app that has not been updated can be sent a signal that it does not know.
const ANY_HEADING = { icon: 'alert-outline', title: 'This looks like a scam' };

const MessageWarning = ({ message: { text, verdict }, thread }) => {
  const reminder = useMemo(() => warningFor(text ?? ''), [text]);
  const signals = verdict?.signals.filter(({ code }) => code !== CONFIRMED_SENDER.code) ?? [];
  if (signals.length === 0) {
    return reminder && <Notice tone="caution" {...reminder} style={styles.reminder} />;
  }

  const isConfirmed = signals.some(({ code }) => HEADINGS[code]?.isConfirmed);
  const reasons = [...signals, ...(reminder && !isConfirmed ? [reminder] : [])];
  return (
    <ScamWarning
      tone={isConfirmed ? 'danger' : 'caution'}
      reasons={reasons.map((reason) => ({ ...ANY_HEADING, ...HEADINGS[reason.code], ...reason }))}
      identifier={firstNamedIn(signals[0].message) ?? firstNamedIn(text)}
      thread={thread}
      style={styles.warning}
    />
  );
};

const styles = StyleSheet.create({
  reminder: { marginBottom: 4, padding: 10 },
  warning: { marginBottom: 4 },
});

export default MessageWarning;
