import { asciiDigits, cleanLine } from './text.js';

/** 150000 → "1,50,000". */
export const groupDigits = (number) =>
  String(Math.round(number)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');

export const formatRupees = (amount) => `₹${groupDigits(amount)}`;

const UNITS = {
  k: 1e3,
  thousand: 1e3,
  हजार: 1e3,
  l: 1e5,
  lac: 1e5,
  lacs: 1e5,
  lakh: 1e5,
  lakhs: 1e5,
  लाख: 1e5,
  cr: 1e7,
  crore: 1e7,
};
const NUKTA = '\u093c';
const PER_MONTH = / ?(p\.?m\.?|(\/ ?|per )month)$/;
const CURRENCY_BEFORE = /^(₹|rs\.?|inr|रु\.?) ?/;
const CURRENCY_AFTER = / ?(\/-|₹|rs\.?|inr|rupees)$/;
// Separators count only where Indian or Western grouping puts them: "25,00" is a slip, not 2500.
const AMOUNT = /^(\d+|\d{1,3}(?:(?:, ?| )\d{2,3})*(?:, ?| )\d{3})(?:\.(\d{1,2}))? ?(\D*)$/;

/** Reads "₹25,000", "Rs. 25000/-", "25k" or "1.5 lakh". Null unless it is clearly a whole number. */
export const parseAmount = (typed) => {
  const text = asciiDigits(cleanLine(typed))
    .toLowerCase()
    .replaceAll(NUKTA, '')
    .replace(PER_MONTH, '')
    .replace(CURRENCY_BEFORE, '')
    .replace(CURRENCY_AFTER, '');
  const match = text.length <= 30 && AMOUNT.exec(text);
  if (!match) return null;
  const [, whole, fraction = '', unit] = match;
  const hundredths = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  const amount = (hundredths * (unit ? UNITS[unit] : 1)) / 100;
  return Number.isSafeInteger(amount) ? amount : null;
};
