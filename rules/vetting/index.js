// Why a person must see a listing or an item first. A finding is `{code, reason}` with its evidence.
import { isFarBelow } from '../fairRent.js';
import { scamSignalsIn } from '../scams/index.js';
import { bookingAdvanceIn, brokerageIn } from './charges.js';
import { exclusionIn } from './exclusion.js';

export const FINDINGS = {
  reused_photo: 'Uses a photo that another account posted first.',
  low_rent: 'Asks under half of the local median rent.',
  confirmed_identifier: 'Names a phone number or UPI ID that is in the fraud register.',
  scam_pattern: 'Follows the pattern of a known scam.',
  advance: 'Asks for an advance to book it.',
  brokerage: 'Asks for brokerage.',
  exclusion: 'Shuts people out by religion or caste.',
};

const findingIf = (isFound, code, evidence) =>
  isFound ? [{ code, reason: FINDINGS[code], ...evidence }] : [];

const quoting = (code, quote) => findingIf(quote, code, { quote });

/** All that the owner typed and others will read. */
export const wordsOf = ({ title, description, amenities = [], areaName }) =>
  [title, description, ...amenities, areaName].filter(Boolean).join('\n');

export const findingsInWords = (noun, text) => {
  const tricks = scamSignalsIn(text).map(({ message }) => message);
  return [
    ...findingIf(tricks.length > 0, 'scam_pattern', { tricks }),
    ...quoting('advance', tricks.length === 0 && bookingAdvanceIn(text)),
    ...quoting('brokerage', noun === 'listing' && brokerageIn(text)),
    ...quoting('exclusion', exclusionIn(text)),
  ];
};

/**
 * Every finding on a record, given its photos that are `copies`, the `range` of rents around it if
 * there is one, and those of its identifiers that are `confirmed`.
 */
export const findingsOn = (noun, record, { copies, range, confirmed }) => [
  ...findingIf(copies.length > 0, 'reused_photo', { copies }),
  ...findingIf(range && isFarBelow(record.rent, range), 'low_rent', { rent: record.rent, range }),
  ...findingIf(confirmed.phones[0] ?? confirmed.upiIds[0], 'confirmed_identifier', confirmed),
  ...findingsInWords(noun, wordsOf(record)),
];
