import * as z from 'zod';
import {
  calendarDate,
  deposit,
  line,
  paragraph,
  rent,
  timestamp,
  uuid,
  wholeNumber,
} from './fields.js';

export const DISCLAIMER = 'Draft – not legal advice; stamp and register as required.';

export const DEFAULT_MONTHS = { termMonths: 11, noticeMonths: 1, lockInMonths: 0 };
export const MAX_TERM_MONTHS = 60;
export const MAX_EXTRA_CLAUSES = 20;
export const MAX_BODY_LENGTH = 150_000;
export const MAX_AGREEMENTS = 200;
/** All of one person's together, since a list or an export holds them in memory. */
export const MAX_AGREEMENTS_MB = 5;

/** The copies that can be shared, by the last part of their address. */
export const COPY_FORMATS = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  text: { extension: 'txt', mimeType: 'text/plain' },
};

/** The day before the same date `termMonths` on, or that month's last day if it has no such date. */
export const endDateOf = ({ startDate, termMonths }) => {
  const [year, month, day] = startDate.split('-').map(Number);
  const dayBefore = Date.UTC(year, month - 1 + termMonths, day - 1);
  const lastOfMonth = Date.UTC(year, month + termMonths, 0);
  return new Date(Math.min(dayBefore, lastOfMonth)).toISOString().slice(0, 10);
};

/** A name that any file system takes: 40 characters of any script fit in its 255 bytes. */
export const copyFileName = ({ licenseeName }, format) => {
  const words = licenseeName.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu);
  const name = [...words.join('-')].slice(0, 40).join('');
  return `Leave-and-License-${name}.${COPY_FORMATS[format].extension}`;
};

// A party may be a firm or a family, so any punctuation is allowed.
const partyName = (missing) =>
  line({ missing, max: 160 }).refine((name) => /\p{L}/u.test(name), 'Enter the name in letters.');

const months = (label, min) => wholeNumber({ label, min, max: MAX_TERM_MONTHS });

const terms = z.object({
  licensorName: partyName("Enter the owner's full name."),
  licenseeName: partyName("Enter the tenant's full name."),
  address: line({ missing: "Enter the property's full address.", max: 500 }),
  inMaharashtra: z.boolean('Say whether the property is in Maharashtra.').nullish(),
  rent,
  deposit,
  startDate: calendarDate,
  termMonths: months('term in months', 1).default(DEFAULT_MONTHS.termMonths),
  noticeMonths: months('months of notice', 0).default(DEFAULT_MONTHS.noticeMonths),
  lockInMonths: months('months of lock-in', 0).default(DEFAULT_MONTHS.lockInMonths),
  extraClauses: z
    .array(paragraph({ min: 0, max: 1000 }), 'Give the extra clauses as a list.')
    .overwrite((clauses) => clauses.filter(Boolean))
    .max(MAX_EXTRA_CLAUSES, `Add at most ${MAX_EXTRA_CLAUSES} extra clauses.`)
    .default([]),
});

/** Some of a half-filled form's answers, read as the form will read them. Undefined until valid. */
export const readTerms = (answers) =>
  terms
    .pick(Object.fromEntries(Object.keys(answers).map((name) => [name, true])))
    .safeParse(answers).data;

const withinTerm = (name, label) =>
  z.refine((fields) => fields[name] <= fields.termMonths, {
    path: [name],
    error: `The ${label} cannot be longer than the term.`,
    when: ({ value }) =>
      [value?.termMonths, value?.[name]].every(Number.isInteger) && value.termMonths >= 1,
  });

export const agreementTerms = terms.check(
  withinTerm('noticeMonths', 'notice'),
  withinTerm('lockInMonths', 'lock-in'),
);

export const EMPTY_BODY = 'The agreement is empty. Undo, or write something first.';

export const agreementInput = z.object({
  fields: agreementTerms,
  body: paragraph({ missing: EMPTY_BODY, max: MAX_BODY_LENGTH }),
});

export const agreementChanges = agreementInput.partial();

const fieldsReply = z.object({
  licensorName: z.string(),
  licenseeName: z.string(),
  address: z.string(),
  inMaharashtra: z.boolean().nullish(),
  rent: z.number(),
  deposit: z.number(),
  startDate: z.string(),
  endDate: z.string(),
  termMonths: z.number(),
  noticeMonths: z.number(),
  lockInMonths: z.number(),
  extraClauses: z.array(z.string()),
});

export const draftReply = z.object({ fields: fieldsReply, body: z.string() });

export const agreementReply = draftReply.extend({
  id: uuid,
  ownerId: uuid,
  createdAt: timestamp,
  updatedAt: timestamp,
});
