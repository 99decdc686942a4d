import { distanceKm } from '../../../rules/geo.js';
import { isLabelled } from './atlas.js';

const MATCH_POINTS = { exact: 40, reordered: 30, prefix: 20, laterWord: 5, typo: -5 };
const KIND_POINTS = { city: 36, locality: 30, bigTown: 15, town: 8, suburb: 8, office: 0 };
const HOME_POINTS = { inside: 60, nearby: 52, away: 0 };
// A loose match at home beats a far village, but not a well-known place typed in full.
const LOOSE_HOME_POINTS = { inside: 14, nearby: 12, away: 0 };
const TYPO_HOME_POINTS = { inside: 22, nearby: 20, away: 0 };
// Someone in Bengaluru who types "mysore" means the city before Mysore Road.
const WHOLE_CITY_POINTS = 40;

// Thane belongs with Mumbai, and Gurugram with Delhi; a village as far out does not.
const METRO_REACH_KM = 50;
const TOWN_REACH_KM = 20;

export const closenessTo = (home, place) => {
  if (!home) return 'away';
  const km = distanceKm(home, place);
  if (place.city === home.city && km <= METRO_REACH_KM) return 'inside';
  return km <= (isLabelled(place) ? METRO_REACH_KM : TOWN_REACH_KM) ? 'nearby' : 'away';
};

const homePointsOf = ({ how, place }, home) => {
  const closeness = closenessTo(home, place);
  if (how === 'typo') return TYPO_HOME_POINTS[closeness];
  if (how === 'laterWord') return LOOSE_HOME_POINTS[closeness];
  const isWholeCity = how === 'exact' && place.kind === 'city';
  return Math.max(HOME_POINTS[closeness], isWholeCity ? WHOLE_CITY_POINTS : 0);
};

const pointsOf = (match, home) =>
  MATCH_POINTS[match.how] + KIND_POINTS[match.place.kind] + homePointsOf(match, home);

/** The best places, with no two that a person could not tell apart. */
export const bestPlaces = (matches, { home, limit }) => {
  const ranked = matches
    .map((match) => ({ place: match.place, points: pointsOf(match, home) }))
    .sort((a, b) => b.points - a.points || (a.place.order ?? 0) - (b.place.order ?? 0));

  const best = new Map();
  for (const { place } of ranked) {
    if (best.size >= limit) break;
    const label = `${place.name}|${place.city}|${place.state}`;
    if (!best.has(label)) best.set(label, place);
  }
  return [...best.values()];
};
