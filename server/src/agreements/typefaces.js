import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

// Unicode's names for the scripts that have a Noto Sans of their own. The rest use Noto Sans itself.
const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];

const letterOf = (script) => `\\p{Script=${script}}`;
// Joiners and the danda belong to no one script, and stay with the letters before them.
const stretchOf = (script) =>
  `(?<${script}>${letterOf(script)}[${letterOf(script)}\\u200c\\u200d।॥ ]*)`;
const STRETCHES = new RegExp(
  [...SCRIPTS.map(stretchOf), `[^${SCRIPTS.map(letterOf).join('')}]+`].join('|'),
  'gu',
);

const fileOf = (script, { bold, italic }) => {
  const weight = bold ? '700Bold' : '400Regular';
  if (script) return `noto-sans-${script.toLowerCase()}/${weight}/NotoSans${script}_${weight}.ttf`;
  const face = italic ? `${weight}_Italic` : weight;
  return `noto-sans/${face}/NotoSans_${face}.ttf`;
};

/**
 * Gives `piecesOf(run)`, which splits a run into `{text, font, script, oblique}` by script.
 * A font is opened when it is first needed, and lives only as long as one document.
 */
export const createTypefaces = () => {
  const opened = {};
  const open = (file) => (opened[file] ??= openSync(resolve(`@expo-google-fonts/${file}`)));

  return (run) =>
    Array.from(run.text.matchAll(STRETCHES), ({ 0: text, groups }) => {
      const script = SCRIPTS.find((name) => groups[name]);
      // Indian scripts have no italic face, so they are slanted.
      return {
        text,
        script,
        font: open(fileOf(script, run)),
        oblique: Boolean(script && run.italic),
      };
    });
};

const NEEDS_NO_GLYPH = /\p{Default_Ignorable_Code_Point}/u;

/** The characters of a piece that would print as boxes. */
export const unprintableIn = ({ text, font }) =>
  [...text].filter(
    (character) =>
      !NEEDS_NO_GLYPH.test(character) && !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
