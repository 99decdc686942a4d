// Cuts the icon font down to the icons that the app names. Whole, it is 1.3 MB before any screen.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const ICONS = '@react-native-vector-icons/material-design-icons';
const require = createRequire(import.meta.url);
const fromRoot = (path) => new URL(`../${path}`, import.meta.url);

const quotedWordsIn = (folder) =>
  readdirSync(fromRoot(folder), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => readFileSync(fromRoot(`${folder}/${file}`), 'utf8').split(/['"]/));

const quoted = new Set(['src', 'rules'].flatMap(quotedWordsIn));
// A name also brings its outlined form, which the tab bar derives.
const glyphs = Object.entries(require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`)).filter(
  ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
);

const font = await subsetFont(
  readFileSync(require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`)),
  String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
);
mkdirSync(fromRoot('src/theme/dist'), { recursive: true });
writeFileSync(fromRoot('src/theme/dist/PakkaIcons.ttf'), font);
writeFileSync(fromRoot('src/theme/dist/glyphs.json'), JSON.stringify(Object.fromEntries(glyphs)));
