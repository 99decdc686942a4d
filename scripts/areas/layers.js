import { distanceKm } from '../../rules/geo.js';
import { nearestWithin } from '../../server/src/areas/nearest.js';
import { metroLocalityAt } from './doubts.js';
import { namesakesAmong } from './namesakes.js';
import { groupBy } from './statistics.js';

// Labelled places lie over towns, and towns over post offices. Within these distances a namesake
// from a lower layer is the same place, or would be taken for it.
const SHADOW_KM = { city: 60, locality: 60, bigTown: 30, town: 30, suburb: 30 };
const TOWN_SHADOW_KM = 25;
const CITY_REACH_KM = 12;
const BIG_TOWN_REACH_KM = 5;

/** GeoNames' towns that are not labelled already, biggest first. One inside a metro is a suburb. */
export const layTowns = (towns, { cities, localities, plausible, officesOf }) => {
  const labelledLike = namesakesAmong([...cities, ...localities]);
  const townsLike = namesakesAmong(towns);
  const urbanOffices = groupBy(
    plausible.filter(({ isBranch }) => !isBranch),
    ({ state }) => state,
  );
  // The package has no populations, so a town's post offices stand in for its size.
  const sizeOf = (town) =>
    (urbanOffices.get(town.state) ?? []).filter(
      (office) => distanceKm(office, town) <= BIG_TOWN_REACH_KM,
    ).length;
  const isFirstOfItsName = (town) =>
    townsLike(town).find((other) => distanceKm(other, town) <= TOWN_SHADOW_KM) === town;

  const classify = (town) => {
    const neighbour = metroLocalityAt(localities, town);
    const hasHeadOffice = officesOf(town).some(({ isHead }) => isHead);
    if (hasHeadOffice) return { kind: 'bigTown', city: town.name };
    if (neighbour?.state === town.state) return { kind: 'suburb', city: neighbour.city };
    return { kind: 'town', city: town.name };
  };

  return towns
    .filter((town) => !nearestWithin(labelledLike(town), town, TOWN_SHADOW_KM))
    .filter(isFirstOfItsName)
    .map((town) => ({ ...town, ...classify(town), size: sizeOf(town) }))
    .sort((a, b) => b.size - a.size);
};

/** The offices that no place above them stands for, each with the city or district to show. */
export const layOffices = (offices, { cities, localities, towns }) => {
  const placesLike = namesakesAmong([...cities, ...localities, ...towns]);
  const bigTowns = towns.filter(({ kind }) => kind === 'bigTown');

  const cityOf = (office) => {
    const around = [
      metroLocalityAt(localities, office),
      nearestWithin(cities, office, CITY_REACH_KM),
      nearestWithin(bigTowns, office, BIG_TOWN_REACH_KM),
      cities.find(({ name }) => name === office.state && name === 'Delhi'),
    ].find((place) => place?.state === office.state);
    // A village 80 km out must not read as a locality of Pune.
    return around?.city ?? `${office.district.replace(/ District$/, '')} district`;
  };

  const isShadowed = (office) =>
    placesLike(office).some((place) => distanceKm(place, office) <= SHADOW_KM[place.kind]);

  return offices
    .filter((office) => !isShadowed(office))
    .map((office) => ({ ...office, city: cityOf(office) }));
};
