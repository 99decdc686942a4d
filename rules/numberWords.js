// Numbers as people spell them out, in English, Hinglish and Hindi.
const SPELLINGS = {
  0: 'zero o oh jero ziro shunya shoonya sunya sifar शून्य जीरो ज़ीरो सिफर',
  1: 'one ek एक वन',
  2: 'two do दो टू',
  3: 'three teen tin तीन थ्री',
  4: 'four char chaar चार फोर',
  5: 'five panch paanch pach paach पांच पाँच पाच फाइव',
  6: 'six che chhe cheh chheh chah chhah chey छह छः छे छ छै सिक्स',
  7: 'seven saat sat saath सात सेवन',
  8: 'eight aath ath aat आठ एट',
  9: 'nine nau nao नौ नाइन',
  10: 'ten das दस',
  11: 'eleven gyarah ग्यारह',
  12: 'twelve barah बारह',
  13: 'thirteen',
  14: 'fourteen',
  15: 'fifteen',
  16: 'sixteen',
  17: 'seventeen',
  18: 'eighteen',
  19: 'nineteen',
  20: 'twenty',
  30: 'thirty',
  40: 'forty fourty',
  50: 'fifty',
  60: 'sixty',
  70: 'seventy',
  80: 'eighty',
  90: 'ninety ninty',
};
const REPEATS = { 2: 'double dabal dbl डबल', 3: 'triple tripple tripal ट्रिपल' };

const meanings = (table, key) =>
  Object.entries(table).flatMap(([value, words]) =>
    words.split(' ').map((word) => [word.normalize('NFC'), { [key]: value, spelt: true }]),
  );
const MEANINGS = new Map([...meanings(SPELLINGS, 'digits'), ...meanings(REPEATS, 'repeat')]);
const longestFirst = [...MEANINGS.keys()].sort((a, b) => b.length - a.length);
const PART = new RegExp(`\\d+|${longestFirst.join('|')}`, 'gy');

/**
 * The parts of a lower-case word that is made only of digits or of number words ("98", "nine",
 * "doublefive"), each as `{digits}` or `{repeat}`. Null for any other word.
 */
export const numberPartsOf = (word) => {
  const parts = word.match(PART);
  if (parts?.join('') !== word) return null;
  return parts.map((part) => MEANINGS.get(part) ?? { digits: part });
};
