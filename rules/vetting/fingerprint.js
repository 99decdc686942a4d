// A perceptual hash. A picture is summed up by the strength of its broadest waves of light and
// dark (a cosine transform), which resizing, recompressing and brightening hardly change.

/** A fingerprint is made from the picture in grey, squeezed into a square of this side. */
export const SKETCH_SIDE = 48;

const BANDS = 4;
const BAND_BITS = 28;
export const FINGERPRINT_LENGTH = BANDS * BAND_BITS;

// In grey levels. A flat colour or a fade has next to no waves that are stronger.
const FAINT = 0.05;
// Strengths are scaled so that a quarter of them exceed this.
const STRONG = 64;
// Not zero, about which half the waves of a symmetrical picture waver.
const BIT_EDGE = 8.5;
const DOUBTFUL_BITS = 4;
const ALIKE = 0.9;

const upTo = (count) => [...Array(count).keys()];
const dot = (one, other) => one.reduce((sum, value, at) => sum + value * other[at], 0);

const COSINES = upTo(12).map((pitch) =>
  upTo(SKETCH_SIDE).map((at) => Math.cos((Math.PI * pitch * (at + 0.5)) / SKETCH_SIDE)),
);
const WAVES = upTo(COSINES.length)
  .flatMap((across, _, pitches) =>
    pitches.map((down) => ({ across, down, pitch: Math.sqrt(across ** 2 + down ** 2) })),
  )
  .sort((one, other) => one.pitch - other.pitch)
  .slice(1, FINGERPRINT_LENGTH + 1);

const upperQuartile = (values) =>
  values.map(Math.abs).sort((a, b) => b - a)[FINGERPRINT_LENGTH / 4];

/** An Int8Array for a sketch's grey levels, row by row. Null if the picture is featureless. */
export const fingerprintOf = (greys) => {
  const rows = upTo(SKETCH_SIDE).map((y) => greys.subarray(y * SKETCH_SIDE));
  const byRow = COSINES.map((cosine) => rows.map((row) => dot(cosine, row)));
  const strengths = WAVES.map(
    ({ across, down }) => (4 * dot(COSINES[down], byRow[across])) / SKETCH_SIDE ** 2,
  );
  if (upperQuartile(strengths) < FAINT) return null;

  // Finer waves are weaker in any photo. Evened out, they tell apart rooms of the same plan.
  const evened = strengths.map((strength, at) => strength * WAVES[at].pitch);
  const scale = STRONG / upperQuartile(evened);
  return Int8Array.from(evened, (value) =>
    Math.max(-127, Math.min(127, Math.round(value * scale))),
  );
};

const bothWaysRound = (print) => [
  print,
  print.map((value, at) => (WAVES[at].across % 2 ? -value : value)),
];

/** 1 for the same picture, mirrored or not, and near 0 for unrelated ones. */
export const likeness = (one, other) =>
  Math.max(...bothWaysRound(one).map((print) => dot(print, other))) /
  Math.sqrt(dot(one, one) * dot(other, other));

export const isSamePicture = (one, other) => likeness(one, other) >= ALIKE;

const bandsOf = (print) =>
  upTo(BANDS).map((band) => print.subarray(band * BAND_BITS, (band + 1) * BAND_BITS));

const keyOf = (values, band) => values.reduce((key, value) => key * 2 + (value > BIT_EDGE), band);

/** The integers to file a picture under: one bit for each wave, in a few bands. */
export const keysOf = (print) => bandsOf(print).map(keyOf);

const keysNear = (values, band) =>
  upTo(BAND_BITS)
    .sort((a, b) => Math.abs(values[a] - BIT_EDGE) - Math.abs(values[b] - BIT_EDGE))
    .slice(0, DOUBTFUL_BITS)
    .reduce(
      (keys, at) => keys.flatMap((key) => [key, key ^ (1 << (BAND_BITS - 1 - at))]),
      [keyOf(values, band)],
    );

/** The keys that a copy may be filed under: its own, with the closest calls gone either way. */
export const keysToTry = (print) =>
  bothWaysRound(print).flatMap((turned) => bandsOf(turned).flatMap(keysNear));
