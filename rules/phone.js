import { asciiDigits, cleanText } from './text.js';

const SEPARATORS = /[\s().\-\u2010-\u2015\u2212]|\u200c|\u200d/g;
const INDIAN_MOBILE = /^(?:(?:\+|00|0)?91)?0?([6-9]\d{9})$/;

/** An Indian mobile number, however it was typed, as E.164. Null if it is not one. */
export const parsePhone = (typed) => {
  const match = INDIAN_MOBILE.exec(asciiDigits(cleanText(typed)).replace(SEPARATORS, ''));
  return match && `+91${match[1]}`;
};

/** "+919800000001" → "+91 98000 00001". */
export const formatPhone = (phone) => `+91 ${phone.slice(3, 8)} ${phone.slice(8)}`;
