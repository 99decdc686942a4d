import { neighbourhoodOf } from '../../rules/neighbourhood.js';
import { LOCALITIES } from './places.js';

// Where a first look at the demo lands.
const BUSIEST = ['Pune', 'Kharadi'];

/** Each city's centre and localities, with their nine cells and the people who might write there. */
export const neighbourhoods = ({ area, people }) =>
  Object.entries(LOCALITIES).flatMap(([city, rents]) =>
    [city, ...Object.keys(rents)].map((name) => ({
      cells: neighbourhoodOf(area(name, city).areaKey),
      isBusy: BUSIEST.includes(name),
      locals: [...people.members, ...people.landlords].filter((person) => person.city === city),
    })),
  );
