import { parseUpiId } from '../../../rules/identifiers.js';

const AMOUNT = /^\d{1,9}(?:\.\d{1,2})?$/;

// upi://pay?pa=…&am=…, and the same query under each payment app's own scheme.
const readLink = (content) => {
  const query = new URLSearchParams(content.slice(content.indexOf('?') + 1).toLowerCase());
  return { payees: query.getAll('pa'), amounts: query.getAll('am') };
};

/** Each field is a tag and a length, of two digits each, and then its value. */
const emvFieldsOf = (content) => {
  const fields = new Map();
  for (let at = 0; /^\d{4}$/.test(content.slice(at, at + 4));) {
    const end = at + 4 + Number(content.slice(at + 2, at + 4));
    fields.set(content.slice(at, at + 2), content.slice(at + 4, end));
    at = end;
  }
  return fields;
};

const BHARAT_QR = { start: '000201', account: '26', upiId: '01', amount: '54' };

const readBharatQr = (content) => {
  const fields = emvFieldsOf(content);
  const account = emvFieldsOf(fields.get(BHARAT_QR.account) ?? '');
  return { payees: [account.get(BHARAT_QR.upiId) ?? ''], amounts: [fields.get(BHARAT_QR.amount)] };
};

/**
 * Whom a QR code's `content` pays, as `[{upiId, amount}]`. The amount is null unless the code fixes
 * one. The payee's name is left out, since whoever makes a code can write "Refund to you" there.
 */
export const paymentsIn = (content) => {
  const read = content.startsWith(BHARAT_QR.start) ? readBharatQr : readLink;
  const { payees, amounts } = read(content);
  const amount = (amounts.length === 1 && AMOUNT.test(amounts[0]) && Number(amounts[0])) || null;
  return payees
    .map(parseUpiId)
    .filter(Boolean)
    .map((upiId) => ({ upiId, amount }));
};
