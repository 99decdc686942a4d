import { isSamePicture, keysOf, keysToTry } from '../../../rules/vetting/fingerprint.js';
import { idOf, urlOf } from '../media/service.js';
import * as queries from './queries.js';

/** The earliest known photo of the picture that has this fingerprint, if there is one. */
export const findFirstOf = async (db, print) =>
  (await queries.listFiledUnder(db, keysToTry(print))).find(({ fingerprint }) =>
    isSamePicture(print, new Int8Array(fingerprint)),
  );

/** Files a record's new pictures as its owner's, and gives those that are another account's. */
export const claimPhotos = async (db, noun, { id: recordId, ownerId, photos }) => {
  const uploads = await queries.listFingerprinted(db, photos.map(idOf));
  if (uploads.length === 0) return [];

  return db.transaction(async (tx) => {
    // Two accounts that send one picture at once must not both come first.
    await tx.lock('first photos');
    const copies = [];
    for (const upload of uploads) {
      const print = new Int8Array(upload.fingerprint);
      const first = await findFirstOf(tx, print);
      if (!first) {
        await queries.insertFirstPhoto(tx, { ...upload, noun, recordId, ownerId }, keysOf(print));
      } else if (first.ownerId !== ownerId) {
        copies.push({
          url: urlOf(upload.mediaId),
          uploadedAt: upload.uploadedAt,
          firstId: first.id,
        });
      }
    }
    return copies;
  });
};
