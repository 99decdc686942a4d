// The zero of each Indian script's digits, then of Urdu and full-width digits.
const DIGIT_ZEROS = [
  0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x660, 0x6f0, 0xff10,
];

/** Rewrites digits of any Indian script as 0–9. */
export const asciiDigits = (text) =>
  text.replace(/[\u0660-\u0d6f\uff10-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = DIGIT_ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });

// Control codes and direction marks. Joiners stay: Indian scripts and emoji need them.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Text as it is stored: composed, trimmed, with nothing invisible or malformed. */
export const cleanText = (text) =>
  text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'))
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();

export const cleanLine = (text) => cleanText(text).replace(/\s+/g, ' ');

/** "1 report", "3 reports". */
export const counted = (count, noun, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;
