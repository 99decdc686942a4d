import { isCityOrTown, isLabelled } from './atlas.js';
import { matchName, matchPin, matchTypo, matchUnfinishedTypo } from './matching.js';
import { isNumber, keyOf, wordsOf } from './names.js';
import { bestPlaces, closenessTo } from './ranking.js';

const MAX_WORDS = 24;
const MAX_ADDRESS_PARTS = 8;
const MAX_REGION_WORDS = 3;
const PIN_SO_FAR = /^\d{3,6}$/;
const WHOLE_PIN = /^\d{6}$/;
const NEAR = /^\s*(near|around)\s+(?=\S)/i;
const PART_OF_A_LOCALITY = /^(\d+|[a-z]|block|phase|stage|sector|extension|east|west|main|cross)$/;

const isExact = ({ how }) => how === 'exact' || how === 'reordered';

/** The place that someone means by a city's name, in any spelling. */
export const cityNamed = (atlas, text) => {
  const key = keyOf(text.split(',')[0]);
  const named = atlas.byName.get(key);
  if (named) return named.find(isCityOrTown) ?? named[0];
  const guesses = matchTypo(atlas, key).filter(({ place }) => place.kind === 'city');
  return bestPlaces(guesses, { limit: 1 })[0];
};

const matchAsTyped = (atlas, key) => {
  const matches = matchName(atlas, key);
  const isWellKnown = matches.some(({ place }) => isLabelled(place));
  return isWellKnown ? matches : [...matches, ...matchTypo(atlas, key)];
};

const citiesMeantBy = (atlas, key) =>
  [...atlas.byName.atPrefix(key).values()]
    .flat()
    .filter(({ kind }) => kind === 'city')
    .concat(cityNamed(atlas, key) ?? []);

/** Matches of a name inside a city, district or state, which may be half typed. */
const matchInRegion = (atlas, nameWords, regionWords) => {
  // A number with words after it is finished: "sector 1 noida" is not Sector 18.
  const matches = matchAsTyped(atlas, nameWords.join('')).filter(
    (match) => !isNumber(nameWords.at(-1)) || wordsOf(match.place.name).includes(nameWords.at(-1)),
  );
  if (matches.length === 0) return [];

  const key = regionWords.join('');
  const cities = citiesMeantBy(atlas, key);
  const labels = [...new Set(matches.flatMap(({ place }) => [place.city, place.state]))];
  const meant = new Set([
    ...labels.filter((label) => keyOf(label).startsWith(key)),
    ...cities.map(({ name }) => name),
  ]);
  const inside = matches.filter(({ place }) => meant.has(place.city) || meant.has(place.state));
  if (inside.some(isExact)) return inside;
  // People write "Vashi, Mumbai".
  const isNear = ({ place }) =>
    cities.some((city) => isCityOrTown(city) && closenessTo(city, place) !== 'away');
  const isNumbered = nameWords.some(isNumber);
  return isNumbered ? inside : [...inside, ...matches.filter(isNear)];
};

/** "kharadi pune" and "noida sector 62". */
const matchWithRegion = (atlas, words) => {
  const matches = [];
  for (let size = 1; size <= MAX_REGION_WORDS && size < words.length; size += 1) {
    matches.push(...matchInRegion(atlas, words.slice(0, -size), words.slice(-size)));
    const opening = words.slice(0, size);
    if (atlas.byName.get(opening.join(''))?.some(isCityOrTown)) {
      matches.push(...matchInRegion(atlas, words.slice(size), opening));
    }
  }
  return matches;
};

const matchWords = (atlas, words) => {
  const whole = matchAsTyped(atlas, words.join(''));
  const isSettled = whole.some(({ how, place }) => how !== 'typo' && isLabelled(place));
  return isSettled ? whole : [...whole, ...matchWithRegion(atlas, words)];
};

/** "Koramangala 5th Block" is in Koramangala. */
const matchEnclosingLocality = (atlas, words) => {
  const firstFullWord = words.findIndex((word) => word.length > 1);
  const rest = words.filter((word, at) => at <= firstFullWord || !PART_OF_A_LOCALITY.test(word));
  if (rest.length === 0 || rest.length === words.length) return [];
  return matchWords(atlas, rest).filter(
    (match) => isExact(match) && match.place.kind === 'locality',
  );
};

const isWholePin = (word) => WHOLE_PIN.test(word);

/** "Flat 402, Sai Residency, Kharadi, Pune, India": two neighbouring parts say enough. */
const matchAddress = (atlas, text) => {
  const parts = text.split(',', MAX_ADDRESS_PARTS);
  if (parts.length < 3) return [];
  const matchesOfPairs = parts.slice(1).map((part, at) => {
    const words = wordsOf(`${parts[at]} ${part}`).filter((word) => !isWholePin(word));
    return words.every(isNumber) ? [] : matchWords(atlas, words);
  });
  // Only the opening may be loose: further in, a building's name would pass for a village's.
  const [opening, ...later] = matchesOfPairs;
  const readings = [opening, ...later.map((matches) => matches.filter(isExact))];
  return readings.find((matches) => matches.length > 0) ?? [];
};

/** Reads what was typed in ever looser ways, and stops at the first that finds something. */
export const matchPhrase = (atlas, text) => {
  const typed = wordsOf(text.replace(NEAR, ''));
  if (PIN_SO_FAR.test(typed.join(''))) return matchPin(atlas, typed.join(''));
  if (typed.every(isNumber) || typed.length > MAX_WORDS) return [];

  const pin = typed.find(isWholePin);
  const words = typed.filter((word) => word !== pin);
  const readings = [
    () => matchWords(atlas, words),
    () => matchEnclosingLocality(atlas, words),
    () => matchUnfinishedTypo(atlas, words.join('')),
    () => matchAddress(atlas, text),
    () => (pin ? matchPin(atlas, pin) : []),
  ];
  for (const read of readings) {
    const matches = read();
    if (matches.length > 0) return matches;
  }
  return [];
};
