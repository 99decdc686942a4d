// "For a home like yours". Rents and sizes are logarithms here, so each constant is a proportion
// and none holds a city's prices: what size and furnishing add is learned from the neighbours.

/** A floor area three times off the usual is a slip; one twice off counts no further. */
const UNBELIEVABLE_SIZE = Math.log(3);
const EXTREME_SIZE = Math.log(2);
/** Beyond this, the further a rent lies from the fit, the less it counts (Huber's rule). */
const ODD_RENT = 0.25;
/** Each effect starts at zero with this much evidence, so that a few homes cannot swing it. */
const DOUBT = { size: 0.3, furnishing: 2 };
const FITTING_ROUNDS = 4;
/** Positions are blurred by about this much, so nothing is nearer. */
const BLUR_KM = 0.3;
/** Sizes this close are often one floor plan in one building. */
const SAME_SIZE = 0.03;
const UNKNOWN_SIZE_GAP = 0.2;
/** A little inside the quartiles: rents bunch on round figures, and one on an edge is inside. */
const BAND = [0.26, 0.5, 0.74];
const ROUND_TO_RUPEES = 100;

const sumOf = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);

/** Gives a floor area's size relative to the neighbours' usual one, or null if it is unknown. */
const sizeScaleOf = (neighbours) => {
  const known = Float64Array.from(neighbours.map(({ sqft }) => sqft).filter(Boolean)).sort();
  const usual = known[known.length >> 1];
  return (sqft, believedUpTo = Infinity) => {
    if (!sqft || !usual) return null;
    const size = Math.log(sqft / usual);
    if (Math.abs(size) > believedUpTo) return null;
    return Math.max(-EXTREME_SIZE, Math.min(EXTREME_SIZE, size));
  };
};

/** What a home's size and furnishing add to its rent: a robust ridge regression, by backfitting. */
const learnPremium = (homes) => {
  const level = sumOf(homes, ({ rent }) => rent) / homes.length;
  const rows = homes.map((home) => ({ home, error: home.rent - level, trust: 1 }));
  const effects = [
    { amountIn: ({ size }) => size ?? 0, doubt: DOUBT.size, worth: 0 },
    { amountIn: () => 1, doubt: 0, worth: 0 },
    ...[...new Set(homes.map(({ furnishing }) => furnishing))].map((furnishing) => ({
      amountIn: (home) => Number(home.furnishing === furnishing),
      doubt: DOUBT.furnishing,
      worth: 0,
    })),
  ];

  for (let round = 0; round < FITTING_ROUNDS; round += 1) {
    for (const row of rows) row.trust = Math.min(1, ODD_RENT / Math.abs(row.error));
    for (const effect of effects) {
      let pull = -effect.doubt * effect.worth;
      let evidence = effect.doubt;
      for (const { home, error, trust } of rows) {
        const amount = effect.amountIn(home);
        pull += trust * amount * error;
        evidence += trust * amount * amount;
      }
      effect.worth += pull / evidence;
      for (const row of rows) row.error -= (pull / evidence) * effect.amountIn(row.home);
    }
  }
  return (home) => sumOf(effects, ({ amountIn, worth }) => worth * amountIn(home));
};

/** The quantiles that a new value drawn like these `{value, weight}` can expect. */
const weightedQuantiles = (samples, shares) => {
  const sorted = samples.toSorted((a, b) => a.value - b.value);
  const total = sumOf(sorted, ({ weight }) => weight);
  // The new value takes a typical weight of its own, which widens the band of a small sample.
  const unseen = sumOf(sorted, ({ weight }) => weight * weight) / total;
  let below = unseen / 2;
  const ranks = sorted.map(({ weight }) => ((below += weight) - weight / 2) / (total + unseen));

  return shares.map((share) => {
    const next = ranks.findIndex((rank) => rank >= share);
    if (next <= 0) return sorted.at(next).value;
    const [from, to] = [sorted[next - 1].value, sorted[next].value];
    return from + ((to - from) * (share - ranks[next - 1])) / (ranks[next] - ranks[next - 1]);
  });
};

/**
 * The range for a home's `{furnishing, sqft}`, from five or more `{km, rent, furnishing, sqft}`,
 * nearest first. Each rent is restated for that home, and counts more the nearer and liker it is.
 */
export const tailor = ({ furnishing, sqft }, neighbours) => {
  const sizeOf = sizeScaleOf(neighbours);
  const asked = { furnishing, size: sizeOf(sqft) };
  const homes = neighbours.map((home) => ({
    furnishing: home.furnishing,
    // With no size to restate them for, the neighbours' spread of sizes belongs in the band.
    size: asked.size === null ? null : sizeOf(home.sqft, UNBELIEVABLE_SIZE),
    rent: Math.log(home.rent),
    km: home.km,
  }));

  const premiumOf = learnPremium(homes);
  const askedPremium = premiumOf(asked);
  const closeKm = Math.max(BLUR_KM, homes[4].km * 0.7);
  const restated = homes.map((home) => {
    const sizeGap = home.size === null ? UNKNOWN_SIZE_GAP : Math.abs(home.size - asked.size);
    return {
      value: home.rent - premiumOf(home) + askedPremium,
      weight: 1 / (home.km ** 2 + closeKm ** 2) / (sizeGap + SAME_SIZE),
    };
  });

  const band = weightedQuantiles(restated, BAND);
  // A fit lies closer to the homes that it learned from than it will to a new one.
  const stretch = 1 + 2 / homes.length;
  const [low, median, high] = band
    .map((edge) => Math.exp(band[1] + (edge - band[1]) * stretch))
    .map((rent) => Math.max(1, Math.round(rent / ROUND_TO_RUPEES)) * ROUND_TO_RUPEES);
  return { low, median, high };
};
