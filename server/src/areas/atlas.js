import SearchableMap from 'minisearch/SearchableMap';
import { readBundle } from './bundle.js';
import { isNumber, keyOf, wordsOf } from './names.js';

export const isLabelled = ({ kind }) => kind === 'city' || kind === 'locality';
export const isCityOrTown = ({ kind }) => kind === 'city' || kind === 'bigTown' || kind === 'town';

const file = (index, key, place) => index.set(key, (index.get(key) ?? []).concat(place));

/** "Dwarka Sector 10" is also found by "sector 10", and by "sector 10 dwarka". */
const laterWordKeys = (words) =>
  words.flatMap((word, at) =>
    at === 0 || isNumber(word) ? [] : [...words.slice(at), ...words.slice(0, at)].join(''),
  );

/** The bundled places with their indexes. A lower `order` is a bigger or better-known place. */
export const loadAtlas = () => {
  const { places, offices } = readBundle();
  const byName = new SearchableMap();
  const byLaterWord = new SearchableMap();

  places.forEach((place, order) => {
    place.order = order;
    for (const spelling of [place.name, ...(place.spellings ?? [])]) {
      file(byName, keyOf(spelling), place);
      if (!isLabelled(place)) continue;
      for (const key of laterWordKeys(wordsOf(spelling))) file(byLaterWord, key, place);
    }
  });

  return { places, offices, byName, byLaterWord };
};
