import { isLabelled } from './atlas.js';

// Shorter than these, a key would match thousands of places, or the wrong ones.
const MIN_LETTERS = { laterWord: 3, officePrefix: 4, oneTypo: 5, unfinishedTypo: 6, twoTypos: 9 };
const LONGEST_NAME = 48;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

const matched = (how, places) => places.map((place) => ({ how, place }));
const startingWith = (index, key) => [...index.atPrefix(key).values()].flat();

// Sector 56 is no typo for Sector 57, nor Andheri East for Andheri West.
const numbersIn = (key) => key.replace(/\D/g, '');
const sideOf = (key) => key.match(/east|west|north|south/)?.[0];
const couldBeTypoOf = (key, name) =>
  numbersIn(key) === numbersIn(name) && (!sideOf(key) || sideOf(key) === sideOf(name));

const withTwoLettersSwapped = (key) =>
  Array.from(
    { length: key.length - 1 },
    (_, at) => key.slice(0, at) + key[at + 1] + key[at] + key.slice(at + 2),
  );

const withOneLetterRestored = (key) =>
  Array.from({ length: key.length - 1 }, (_, at) => at + 1).flatMap((at) =>
    ALPHABET.map((letter) => key.slice(0, at) + letter + key.slice(at)),
  );

/** Only the closest spellings: beside a name one slip away, one that is two away is noise. */
const misspelt = ({ byName }, key) => {
  const within = (edits) => [...byName.fuzzyGet(key, edits).keys()];
  const placesNamed = (names) =>
    names.filter((name) => couldBeTypoOf(key, name)).flatMap((name) => byName.get(name) ?? []);

  const close = placesNamed([...within(1), ...withTwoLettersSwapped(key)]);
  return close.length > 0 || key.length < MIN_LETTERS.twoTypos ? close : placesNamed(within(2));
};

/** "kormang", on the way to Koramangala. */
const misspeltAndUnfinished = ({ byName }, key) =>
  withOneLetterRestored(key)
    .flatMap((prefix) => startingWith(byName, prefix))
    .filter(isLabelled);

/** Places whose name is the key or starts with it, each with how it matched. */
export const matchName = ({ byName, byLaterWord, offices }, key) => [
  ...matched('exact', byName.get(key) ?? []),
  ...matched('exact', offices.named(key)),
  ...matched('reordered', byLaterWord.get(key) ?? []),
  ...matched('prefix', startingWith(byName, key)),
  ...matched('prefix', key.length >= MIN_LETTERS.officePrefix ? offices.continuing(key) : []),
  ...matched(
    'laterWord',
    key.length >= MIN_LETTERS.laterWord ? startingWith(byLaterWord, key) : [],
  ),
];

export const matchTypo = (atlas, key) =>
  key.length >= MIN_LETTERS.oneTypo && key.length <= LONGEST_NAME
    ? matched('typo', misspelt(atlas, key))
    : [];

export const matchUnfinishedTypo = (atlas, key) =>
  key.length >= MIN_LETTERS.unfinishedTypo && key.length <= LONGEST_NAME
    ? matched('typo', misspeltAndUnfinished(atlas, key))
    : [];

/** A place that gives an office of the PIN its name comes before one that only lies near. */
export const matchPin = ({ places, offices }, digits) => {
  const having = (field) =>
    places.filter((place) => place[field]?.some((pin) => pin.startsWith(digits)));
  return [
    ...matched('exact', having('pins')),
    ...matched('prefix', having('nearbyPins')),
    ...matched('prefix', offices.withPinPrefix(digits)),
  ];
};
