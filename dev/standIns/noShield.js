// Takes the place of the scam shield's two parts in chat, so that the benchmark can tell their cost.
import { sql } from '../../server/src/core/sql.js';

const SHIELD_PART = /\/shield\/(register|verdicts)\.js$/;

export const isInRegister = () => sql`false`;

export const withVerdicts = (db, readerId, messages) => messages;

/** Node's hook for resolving imports. */
export const resolve = (specifier, context, next) =>
  next(SHIELD_PART.test(specifier) ? import.meta.url : specifier, context);
