// Redraws the committed icons in assets/. Run it after changing src/theme/mark.js.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { mark } from '../src/theme/mark.js';

const CANVAS = 1024;

// The tick is cut out, not painted, so that Android's themed icons keep it.
const whiteMark = (size) => `
  <svg x="${(CANVAS - size) / 2}" y="${(CANVAS - size) / 2 - size * 0.02}"
    width="${size}" height="${size}" viewBox="${mark.viewBox}">
    <mask id="tick">
      <path d="${mark.house}" fill="#fff"/>
      <path d="${mark.tick}" fill="none" stroke="#000" stroke-width="${mark.tickWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="${mark.house}" fill="#fff" mask="url(#tick)"/>
  </svg>`;

const blueGround = (radius) => `
  <linearGradient id="blue" x2="0.4" y2="1">
    <stop stop-color="#0284c7"/><stop offset="1" stop-color="#0369a1"/>
  </linearGradient>
  <rect width="${CANVAS}" height="${CANVAS}" rx="${radius}" fill="url(#blue)"/>`;

const ASSETS = [
  { file: 'icon.png', content: blueGround(0) + whiteMark(700), opaque: true },
  // Android may crop to a circle of 66/108 of the canvas.
  { file: 'adaptive-icon.png', content: whiteMark(500) },
  { file: 'splash-icon.png', content: whiteMark(880) },
  { file: 'favicon.png', content: blueGround(220) + whiteMark(800), pixels: 96 },
];

for (const { file, content, opaque = false, pixels = CANVAS } of ASSETS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="0 0 ${CANVAS} ${CANVAS}">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (opaque) image.removeAlpha();
  await image
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${file}`, import.meta.url)));
}
