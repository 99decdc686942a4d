// A drawing is a string of markup or a nested list of drawings; false and undefined draw nothing.
const join = (drawing) => [drawing].flat(Infinity).filter(Boolean).join('');

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

export const spread = (count, from, to, draw) =>
  times(count, (index) => draw(from + ((to - from) * index) / Math.max(count - 1, 1), index));

export const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

// A rectangle centred on x = 0. Most parts stand on the origin and rise into negative y.
export const slab = (top, width, height, fill, radius) =>
  rect(-width / 2, top, width, height, fill, radius);

export const oval = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const dot = (x, y, radius, fill) => oval(x, y, radius, radius, fill);

export const ring = (x, y, radius, stroke, width) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const shape = (d, fill) => `<path d="${d}" fill="${fill}"/>`;

export const line = (d, stroke, width = 1, fill = 'none') =>
  `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${width}" ` +
  'stroke-linecap="round" stroke-linejoin="round"/>';

export const arch = (width, height, fill) =>
  shape(`M${-width / 2} 0V${width / 2 - height}a1 1 0 0 1 ${width} 0V0Z`, fill);

const transform = (value, drawing) => `<g transform="${value}">${join(drawing)}</g>`;

export const move = (x, y, drawing, scale = 1) =>
  transform(`translate(${x} ${y}) scale(${scale})`, drawing);
export const turn = (degrees, drawing) => transform(`rotate(${degrees})`, drawing);
export const flip = (drawing) => transform('scale(-1 1)', drawing);
export const flatten = (share, drawing) => transform(`scale(1 ${share})`, drawing);
export const bothSides = (drawing) => [drawing, flip(drawing)];

export const crop = (x, y, width, height, drawing) =>
  `<svg x="${x}" y="${y}" width="${width}" height="${height}" ` +
  `viewBox="${x} ${y} ${width} ${height}">${join(drawing)}</svg>`;

const escapeText = (words) =>
  String(words)
    .replace(/\p{Cc}/gu, ' ')
    .replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);

export const text = (x, y, words, { size, fill, bold = false, anchor = 'start' }) =>
  `<text x="${x}" y="${y}" font-family="sans-serif" font-size="${size}" fill="${fill}" ` +
  `font-weight="${bold ? 700 : 400}" text-anchor="${anchor}">${escapeText(words)}</text>`;

// A gradient's id spells out its colours, so picture() can define the ones that were used.
const gradient = (kind) => (from, to) => `url(#${kind}-${from.slice(1)}-${to.slice(1)})`;
export const downward = gradient('down');
export const across = gradient('across');
export const outward = gradient('out');

const defineGradient = (id) => {
  const [kind, from, to] = id.split('-');
  const stops = `<stop stop-color="#${from}"/><stop offset="1" stop-color="#${to}"/>`;
  if (kind === 'out') return `<radialGradient id="${id}">${stops}</radialGradient>`;
  const direction = kind === 'down' ? 'x2="0" y2="1"' : '';
  return `<linearGradient id="${id}" ${direction}>${stops}</linearGradient>`;
};

export const picture = (width, height, drawing) => {
  const markup = join(drawing);
  const gradients = [...new Set(markup.match(/(?<="url\(#)[\w-]+/g))].map(defineGradient);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${width} ${height}"><defs>${join(gradients)}</defs>${markup}</svg>`
  );
};
