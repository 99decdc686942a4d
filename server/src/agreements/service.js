import {
  copyFileName,
  endDateOf,
  MAX_AGREEMENTS,
  MAX_AGREEMENTS_MB,
} from '../../../rules/agreements.js';
import { conflict, found } from '../core/errors.js';
import { blocksOf, plainTextOf } from './blocks.js';
import { draftBody } from './draft.js';
import { bodyToKeep } from './markup.js';
import { printPdf } from './printer.js';
import * as queries from './queries.js';
import { askForWording } from './wording.js';

const WRITERS = { text: plainTextOf, pdf: printPdf };

const withEndDate = (terms) => ({ ...terms, endDate: endDateOf(terms) });

const FULL = `You can keep ${MAX_AGREEMENTS} agreements, of ${MAX_AGREEMENTS_MB} MB in all. Delete one first.`;

const withinQuota = async (tx, user, write) => {
  await tx.lock(`agreements:${user.id}`);
  const agreement = await write();
  const { count, bytes } = await queries.measureAgreements(tx, user);
  if (count > MAX_AGREEMENTS || bytes > MAX_AGREEMENTS_MB * 1e6)
    throw conflict('limit_reached', FULL);
  return agreement;
};

export const createAgreements = ({ db, clock, ai }) => {
  const read = async (user, id) => found(await queries.findAgreement(db, user, id), 'agreement');

  const toKeep = ({ fields, body }) => ({
    fields: fields && withEndDate(fields),
    body: body && bodyToKeep(body),
    updatedAt: clock.now(),
  });

  return {
    read,

    draft: async (terms) => {
      const fields = withEndDate(terms);
      return { fields, body: draftBody(fields, await askForWording(ai, terms.extraClauses)) };
    },

    save: (tx, user, draft) => {
      const kept = toKeep(draft);
      const agreement = { ...kept, ownerId: user.id, createdAt: kept.updatedAt };
      return withinQuota(tx, user, () => queries.insertAgreement(tx, agreement));
    },

    list: (user, paging) => queries.pageOfAgreements(db, user, paging),

    edit: (user, id, changes) =>
      db.transaction(async (tx) => {
        const update = () => queries.updateAgreement(tx, user, id, toKeep(changes));
        return found(await withinQuota(tx, user, update), 'agreement');
      }),

    remove: async (user, id) => found(await queries.deleteAgreement(db, user, id), 'agreement'),

    copy: async (user, id, format) => {
      const { fields, body } = await read(user, id);
      return {
        fileName: copyFileName(fields, format),
        content: await WRITERS[format](blocksOf(body)),
      };
    },
  };
};
