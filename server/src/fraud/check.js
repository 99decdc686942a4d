import { findPhones, findUpiIds } from '../../../rules/identifiers.js';
import { scamSignalsIn } from '../../../rules/scams/index.js';
import { verdictOf } from '../../../rules/scams/verdict.js';
import { confirmedAmong } from './search.js';

/** `{risk, signals}` for any text. It asks no AI, so it is the same every time and never down. */
export const checkText = async (db, text) => {
  const named = { phones: findPhones(text), upiIds: findUpiIds(text) };
  return verdictOf(scamSignalsIn(text), await confirmedAmong(db, named));
};
