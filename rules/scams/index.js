import { readMessage } from './message.js';
import { codeRequest, payToReceive } from './signals/bankAccess.js';
import { advanceUnseen, visitFee } from './signals/beforeVisit.js';
import { absentOwner, postedOfficer } from './signals/neverMet.js';

const SIGNALS = [visitFee, advanceUnseen, absentOwner, postedOfficer, payToReceive, codeRequest];

/** The scams' patterns in `text`, each as `{code, message}`. Pure, and linear in the text. */
export const scamSignalsIn = (text) => {
  const read = readMessage(text);
  return SIGNALS.filter(({ isIn }) => isIn(read)).map(({ code, message }) => ({ code, message }));
};
