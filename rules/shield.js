import { findPhones, findUpiIds } from './identifiers.js';
import { formatRupees } from './money.js';
import { verdictOf } from './scams/verdict.js';
import { DAY } from './time.js';

/** Those who chatted with a number within this time are told when it is confirmed. */
export const RECENT_CONTACT = 30 * DAY;

export const CONFIRMED_SENDER = {
  code: 'confirmed_sender',
  message: 'Our moderators confirmed a fraud report on this account’s phone number. Do not pay.',
};

const formatAmount = (amount) =>
  formatRupees(Math.trunc(amount)) + (Number.isInteger(amount) ? '' : amount.toFixed(2).slice(-3));

const paymentSignal = ({ upiId, amount }) => ({
  code: 'payment_code',
  message: `Scanning this sends ${amount ? formatAmount(amount) : 'money'} from you to ${upiId}. A QR code never brings money in.`,
});

/** The `{phones, upiIds}` in a message's text and in the payment codes of its photo. */
export const namedIn = ({ text, payments }) => ({
  phones: findPhones(text ?? ''),
  upiIds: [...new Set([...findUpiIds(text ?? ''), ...(payments ?? []).map(({ upiId }) => upiId)])],
});

export const firstNamedIn = (text) => {
  const { upiIds, phones } = namedIn({ text });
  return upiIds[0] ?? phones[0];
};

/** Whether a change in the register could change the warning under this message. */
export const dependsOnRegister = ({ text, verdict }) =>
  verdict?.risk === 'danger' ||
  [text, verdict?.signals[0].message].some((words) => firstNamedIn(words));

/** The checker's verdict, with what only a chat knows: the photo's `payments`, and the sender. */
export const chatVerdict = ({ patterns, confirmed, payments, isSenderInRegister }) => {
  const verdict = verdictOf([...(payments ?? []).map(paymentSignal), ...patterns], confirmed);
  return isSenderInRegister
    ? { risk: 'danger', signals: [CONFIRMED_SENDER, ...verdict.signals] }
    : verdict;
};

/** By risk, what stands for a message in a push or a list, where its warning cannot go with it. */
export const GUARDED_PREVIEWS = {
  caution: 'Read our warning before you pay',
  danger: 'Do not pay: linked to known fraud',
};
