import { copyFileName, endDateOf, MAX_AGREEMENTS } from '../../../rules/agreements.js';
import { conflict, found } from '../core/errors.js';
import { blocksOf, plainTextOf } from './blocks.js';
import { draftBody } from './draft.js';
import { bodyToKeep } from './markup.js';
import { printPdf } from './printer.js';
import * as queries from './queries.js';
import { askForWording } from './wording.js';

const WRITERS = { text: plainTextOf, pdf: printPdf };

const withEndDate = (terms) => ({ ...terms, endDate: endDateOf(terms) });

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

    save: async (tx, user, draft) => {
      const kept = toKeep(draft);
      await tx.lock(`agreements:${user.id}`);
      const { count } = await queries.countAgreements(tx, user);
      if (count >= MAX_AGREEMENTS) {
        throw conflict(
          'limit_reached',
          `You can keep ${MAX_AGREEMENTS} agreements. Delete one first.`,
        );
      }
      return queries.insertAgreement(tx, { ...kept, ownerId: user.id, createdAt: kept.updatedAt });
    },

    list: (user, paging) => queries.pageOfAgreements(db, user, paging),

    edit: async (user, id, changes) =>
      found(await queries.updateAgreement(db, user, id, toKeep(changes)), 'agreement'),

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
