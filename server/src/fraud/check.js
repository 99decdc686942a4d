import { scamSignalsIn } from '../../../rules/scams/index.js';
import { verdictOf } from '../../../rules/scams/verdict.js';
import { namedIn } from '../../../rules/shield.js';
import { confirmedAmong } from './search.js';

/** `{risk, signals}` for any text. It asks no AI, so it is the same every time and never down. */
export const checkText = async (db, text) =>
  verdictOf(scamSignalsIn(text), await confirmedAmong(db, namedIn({ text })));
