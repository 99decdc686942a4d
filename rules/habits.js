import * as z from 'zod';
import { choice, oneOf, optional } from './fields.js';

export const HABITS = {
  food: { label: 'Food', options: { veg: 'Vegetarian', egg: 'Eats eggs', non_veg: 'Non-veg' } },
  smoking: { label: 'Smoking', options: { no: 'No smoking', yes: 'Smoking is fine' } },
  pets: { label: 'Pets', options: { no: 'No pets', yes: 'Pets welcome' } },
  hours: { label: 'Hours', options: { early: 'Early riser', late: 'Night owl' } },
};

const shapeOf = (field) =>
  Object.fromEntries(Object.entries(HABITS).map(([name, { options }]) => [name, field(options)]));

export const habitsInput = z
  .object(shapeOf((options) => optional(choice(options, 'Choose one of the options.'))))
  .overwrite((habits) => Object.fromEntries(Object.entries(habits).filter(([, value]) => value)));

export const habitsReply = z.object(shapeOf((options) => oneOf(options).optional()));

/** A home's stated habits. `matches` is null for one that the seeker has not answered. */
export const compareHabits = (home, seeker) =>
  Object.entries(HABITS)
    .filter(([name]) => home[name])
    .map(([name, { options }]) => ({
      name,
      label: options[home[name]],
      matches: seeker[name] ? seeker[name] === home[name] : null,
    }));
