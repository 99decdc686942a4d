import { scamSignalsIn } from '../../../rules/scams/index.js';
import { chatVerdict, namedIn } from '../../../rules/shield.js';
import { confirmedAmong } from '../fraud/search.js';

const byKind = (build) => ({ phones: build('phones'), upiIds: build('upiIds') });

/**
 * `messages` as the reader is shown them: each that was sent to them and raises a warning gets its
 * `verdict`, by the register as it is now. At most one query, and none if they name nobody.
 */
export const withVerdicts = async (db, readerId, messages) => {
  const named = messages.map((message) => message.senderId !== readerId && namedIn(message));
  const inRegister = await confirmedAmong(
    db,
    byKind((kind) => named.flatMap((names) => (names ? names[kind] : []))),
  );

  return messages.map(({ payments, isSenderInRegister, ...message }, index) => {
    if (!named[index]) return message;
    const verdict = chatVerdict({
      patterns: scamSignalsIn(message.text ?? ''),
      confirmed: byKind((kind) =>
        named[index][kind].filter((one) => inRegister[kind].includes(one)),
      ),
      payments,
      isSenderInRegister,
    });
    return verdict.risk === 'none' ? message : { ...message, verdict };
  });
};
