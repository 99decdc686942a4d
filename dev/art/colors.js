import { dot, outward, oval } from './svg.js';

export const WHITE = '#fffdf8';
export const CREAM = '#f7ecd8';
export const INK = '#2b2d3a';
export const BRASS = '#d5a03f';
export const STEEL = '#bcc9d2';
export const CLAY = '#c8683f';
export const CANE = '#e2bb7e';
export const GLASS = '#aedaea';
export const LAMPLIGHT = '#ffe6a1';
export const MARIGOLD = '#f7a11b';
export const LEAVES = ['#2c6b4b', '#3f8a58', '#62a866'];

export const mix = (from, to, share) => {
  const channel = (color, at) => parseInt(color.slice(at, at + 2), 16);
  const blend = (at) => Math.round(channel(from, at) * (1 - share) + channel(to, at) * share);
  return `#${[1, 3, 5].map((at) => blend(at).toString(16).padStart(2, '0')).join('')}`;
};

// Shade leans to plum and light to cream; plain black and white would turn colours grey.
const SHADE = '#33202e';
export const darker = (color, share = 0.15) => mix(color, SHADE, share);
export const lighter = (color, share = 0.2) => mix(color, WHITE, share);

// Alpha in the colour is far cheaper to render than a group's opacity or a blur.
export const sheer = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
export const shade = (opacity = 0.12) => sheer(SHADE, opacity);
export const gleam = (opacity = 0.3) => sheer(WHITE, opacity);

export const glow = (x, y, radius, color = LAMPLIGHT) =>
  dot(x, y, radius, outward(sheer(color, 0.75), sheer(color, 0)));

export const groundShadow = (width) =>
  oval(0, -1, width * 0.68, 3 + width * 0.055, outward(shade(0.42), shade(0)));
