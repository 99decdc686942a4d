import { createRandom } from '../random.js';

const PALETTES = [
  { wall: '#f8eddc', feature: '#d9825b', fabric: '#2f7074', accent: '#eab045', pop: '#b9483a' },
  { wall: '#f3f1e4', feature: '#8fae92', fabric: '#d99a3a', accent: '#356456', pop: '#cd6647' },
  { wall: '#f6f1e9', feature: '#38608c', fabric: '#dc8a55', accent: '#efc15c', pop: '#3f7fa6' },
  { wall: '#fbeae0', feature: '#e5a595', fabric: '#3d6b57', accent: '#e7b25a', pop: '#b5504f' },
  { wall: '#fdf4dc', feature: '#efbd55', fabric: '#35528a', accent: '#e2734f', pop: '#2f8784' },
  { wall: '#e9f3ee', feature: '#2f7c7a', fabric: '#ead6b4', accent: '#e88a4d', pop: '#c5475a' },
  { wall: '#eaf2f7', feature: '#9cc3d9', fabric: '#c4583f', accent: '#f0c46a', pop: '#2e5a80' },
  { wall: '#f7efe8', feature: '#b9a3c6', fabric: '#70406a', accent: '#ecb456', pop: '#3f8783' },
  { wall: '#f7f0dd', feature: '#a5a860', fabric: '#a94c38', accent: '#efc879', pop: '#4c6f4c' },
  { wall: '#fcf3e8', feature: '#f2b98c', fabric: '#5b93ad', accent: '#f3d27f', pop: '#d1566b' },
  { wall: '#f4eee2', feature: '#40664f', fabric: '#dd9c8b', accent: '#e0ac4c', pop: '#a8483f' },
  { wall: '#faf3ea', feature: '#ab4f48', fabric: '#7d9c78', accent: '#f0bd62', pop: '#33587a' },
  { wall: '#e3f1e6', feature: '#93cdbb', fabric: '#e57f62', accent: '#f4cf6d', pop: '#2d6c78' },
];

const WOODS = ['#b97f4b', '#96603a', '#7a4a31', '#cf9f68'];

const SKIES = [
  { top: '#6dbcec', low: '#e3f5fa', haze: '#9dc2dc' },
  { top: '#86cfe0', low: '#fdf3d3', haze: '#a3c9c9' },
  { top: '#8fb9e8', low: '#ffe0bb', haze: '#c2b3cd' },
  { top: '#f5ad8c', low: '#ffefbf', haze: '#dba3a0' },
  { top: '#58aee6', low: '#cdeefa', haze: '#8fb8d8' },
];

// One picture's colours and its source of chance, handed to every part that it is built from.
export const chooseLook = (subject, seed) => {
  const random = createRandom(`${subject}/${seed}`);
  return { random, ...random.pick(PALETTES), wood: random.pick(WOODS), sky: random.pick(SKIES) };
};
