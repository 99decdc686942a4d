// The building blocks of every input schema. Each takes a value as a form, a query string or a
// JSON body gives it, and answers bad input with a sentence for the user.
import * as z from 'zod';
import { INDIA_BOUNDS, touchesIndia } from './geo.js';
import { formatRupees, groupDigits, parseAmount } from './money.js';
import { parsePhone } from './phone.js';
import { asciiDigits, cleanLine, cleanText, counted } from './text.js';

/** Runs `read` over a string before `schema` judges it. */
export const fromText = (read, schema) =>
  z.preprocess((value) => (typeof value === 'string' ? read(value) : value), schema);

/** May be left out; a blank means "none" and becomes null. */
export const optional = (schema) =>
  fromText((text) => (cleanText(text) === '' ? null : text), schema.nullable()).optional();

const boundedText = ({ missing = 'Fill this in.', min = 1, max }) =>
  z
    .string(missing)
    .min(Math.min(min, 1), { error: missing, abort: true })
    .min(min, `Write at least ${min} characters.`)
    .max(max, `Keep this to ${groupDigits(max)} characters.`);

export const line = (bounds) => fromText(cleanLine, boundedText(bounds));

export const paragraph = (bounds) => fromText(cleanText, boundedText(bounds));

/** `labels` maps each allowed value to the words that people see. */
export const choice = (labels, missing) => {
  const values = Object.keys(labels);
  const match = (text) => values.find((value) => value.toLowerCase() === text.trim().toLowerCase());
  return fromText((text) => match(text) ?? text, z.enum(values, missing));
};

const boundedInteger = ({ label, min, max }, show, unreadable) => {
  const range = `The ${label} must be between ${show(min)} and ${show(max)}.`;
  const error = ({ input }) => (input == null || input === '' ? `Enter the ${label}.` : unreadable);
  return fromText(
    (text) => parseAmount(text) ?? cleanLine(text),
    z.int({ error }).min(min, range).max(max, range),
  );
};

export const wholeNumber = (bounds) =>
  boundedInteger(bounds, groupDigits, `Enter the ${bounds.label} as a whole number.`);

export const rupees = (bounds) =>
  boundedInteger(bounds, formatRupees, `Enter the ${bounds.label} in whole rupees, like 25,000.`);

export const RENT_BOUNDS = { min: 500, max: 1_000_000 };
export const rent = rupees({ label: 'rent', ...RENT_BOUNDS });
export const deposit = rupees({ label: 'deposit', min: 0, max: 20_000_000 });

const NOT_A_MOBILE = 'Enter a 10-digit Indian mobile number.';
export const phone = fromText(parsePhone, z.string(NOT_A_MOBILE));

export const calendarDate = fromText(
  (text) => asciiDigits(cleanLine(text)),
  z.iso.date({ error: 'Choose a date.', abort: true }).startsWith('20', 'Check the year.'),
);

const NOT_A_TIME = 'Give a time in UTC.';
/** Bounded, since PostgreSQL refuses the year 0 and endless fractions of a second. */
export const instant = z.iso
  .datetime(NOT_A_TIME)
  .max(30, NOT_A_TIME)
  .startsWith('2', 'Check the year.');

export const id = z.guid('This is not a valid id.').toLowerCase();
export const idParams = z.object({ id });

const NO_AREA = 'Choose an area in India.';
const degrees = (min, max) =>
  fromText(Number, z.number(NO_AREA).min(min, NO_AREA).max(max, NO_AREA));
export const latitude = degrees(INDIA_BOUNDS.south, INDIA_BOUNDS.north);
export const longitude = degrees(INDIA_BOUNDS.west, INDIA_BOUNDS.east);

const geohashOfLength = (min, max) =>
  z
    .string(NO_AREA)
    .trim()
    .toLowerCase()
    .regex(new RegExp(`^[0-9b-hjkmnp-z]{${min},${max}}$`), { error: NO_AREA, abort: true })
    .refine(touchesIndia, NO_AREA);
export const geohash = geohashOfLength(1, 64);
export const areaKey = geohashOfLength(6, 6);

export const UPLOAD_URL = /^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The `url` that `POST /media` returned. */
export const upload = (missing = 'Add a photo.') =>
  z
    .string(missing)
    .min(1, { error: missing, abort: true })
    .regex(UPLOAD_URL, 'A photo has not been uploaded yet. Wait for it, retry it or remove it.');

/** A list in which a repeated entry counts once. */
export const setOf = (list) => list.overwrite((entries) => [...new Set(entries)]);

export const uploads = ({ min = 0, max }) => {
  const tooFew = `Add at least ${counted(Math.max(min, 1), 'photo')}.`;
  return setOf(
    z
      .array(upload(), tooFew)
      .min(min, tooFew)
      .max(max, `Add at most ${counted(max, 'photo')}.`),
  );
};

/** For replies: one of the keys of `labels`. */
export const oneOf = (labels) => z.enum(Object.keys(labels));

/** For replies: a time in ISO 8601, UTC. */
export const timestamp = z.string().meta({ format: 'date-time' });

/** For replies: an id. */
export const uuid = z.string().meta({ format: 'uuid' });
