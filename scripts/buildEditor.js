// Bundles the editor's page script. It runs in a page of its own, which Metro cannot build.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const pathTo = (file) => fileURLToPath(new URL(`../${file}`, import.meta.url));

const { outputFiles } = await build({
  entryPoints: [pathTo('src/editor/pageScript.js')],
  bundle: true,
  minify: true,
  // An Android phone's WebView may be years old.
  target: 'es2019',
  write: false,
});
const script = outputFiles[0].text;

// A phone carries it as a string. A browser may run only a file, which Expo serves from public/.
const copies = {
  'src/editor/dist/pageScript.json': JSON.stringify(script),
  'web/public/dist/editor.js': script,
  'dev/browser/public/dist/editor.js': script,
};
for (const [file, content] of Object.entries(copies)) {
  await mkdir(dirname(pathTo(file)), { recursive: true });
  await writeFile(pathTo(file), content);
}
