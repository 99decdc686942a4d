import { COMPARABLE_KM, demandOf, MIN_COMPARABLES } from '../../../rules/estimates.js';
import { hasRentRange, rentMarkOf } from '../../../rules/fairRent.js';
import { blurPosition } from '../../../rules/geo.js';
import { pointsWithin } from './grid.js';
import { GUESS_RENT } from './guess.js';
import * as queries from './queries.js';
import { tailor } from './tailor.js';

const MAX_NEIGHBOURS = 120;
const ENOUGH_NEIGHBOURS = 30;
const WIDER_KM = [4, 8];

const rangeOf = ({ comparables, quartiles }) => {
  if (comparables < MIN_COMPARABLES) return null;
  const [low, median, high] = quartiles.map(Math.round);
  return { low, median, high };
};

const asNeighbours = (nearest, points) =>
  nearest.map(([at, rent, sqft, furnishing]) => ({ km: points[at].km, rent, sqft, furnishing }));

export const createEstimates = ({ db, clock, ai, listings }) => {
  const marketOf = (home) => ({
    points: pointsWithin(home, COMPARABLE_KM),
    type: home.type,
    now: clock.now(),
  });

  // Where homes are few, it looks further out, ring by ring.
  const neighboursOf = async (home, market, nearest) => {
    const neighbours = asNeighbours(nearest, market.points);
    let pointsSeen = market.points.length;
    for (const radiusKm of WIDER_KM) {
      if (neighbours.length >= ENOUGH_NEIGHBOURS) break;
      const points = pointsWithin(home, radiusKm).slice(pointsSeen);
      const room = MAX_NEIGHBOURS - neighbours.length;
      const further = await queries.findNearest(db, { ...market, points }, room);
      neighbours.push(...asNeighbours(further, points));
      pointsSeen += points.length;
    }
    return neighbours;
  };

  const guess = (home, neighbours) =>
    ai.ask(GUESS_RENT, { ...home, knownRents: neighbours.slice(0, MIN_COMPARABLES) });

  /** `{low, median, high, comparables}` around a rental, or null. It never asks the AI. */
  const rangeAround = async (listing) => {
    if (!hasRentRange(listing)) return null;
    const rents = await queries.findQuartiles(db, marketOf(listing));
    const range = rangeOf(rents);
    return range && { ...range, comparables: rents.comparables };
  };

  return {
    rangeAround,

    fairRent: async (user, listingId) => {
      const listing = await listings.read(user, listingId);
      const range = await rangeAround(listing);
      return { range, mark: range && rentMarkOf(listing.rent, range) };
    },

    figuresFor: async (home) => {
      const market = marketOf(home);
      const surveyed = await queries.survey(db, market, MAX_NEIGHBOURS);
      const neighbours = await neighboursOf(home, market, surveyed.nearest);
      const range = rangeOf(surveyed);
      return {
        ...(range ?? (await guess(home, neighbours))),
        demand: demandOf(surveyed),
        comparables: surveyed.comparables,
        lowConfidence: !range,
        littleData: surveyed.comparables === 0,
        tailored: neighbours.length < MIN_COMPARABLES ? null : tailor(home, neighbours),
      };
    },

    store: (tx, user, home, figures) =>
      queries.insertEstimate(tx, {
        ...home,
        ...blurPosition(home),
        ...figures,
        userId: user.id,
        createdAt: clock.now(),
      }),

    listOwn: (user, paging) => queries.pageOfOwn(db, user.id, paging),
  };
};
