import { randomUUID } from 'node:crypto';
import { UNUSED_UPLOAD_LIFETIME } from '../../../rules/media.js';
import { shifted } from '../../../rules/time.js';
import { invalid, notFound, signedOut } from '../core/errors.js';
import { takeFingerprint } from './fingerprint.js';
import { renderSizes, SIZES } from './pictures.js';
import * as queries from './queries.js';

const SWEEP_BATCH = 200;

const fileKey = ({ id, purpose }, size) =>
  `${purpose}/${id.slice(0, 2)}/${id}${SIZES[size].suffix}`;
export const idOf = (url) => url.slice('/media/'.length);
export const urlOf = (id) => `/media/${id}`;
const forEachSize = (action) => Promise.all(Object.keys(SIZES).map(action));

const maySee = (viewer, picture) => {
  if (viewer.isSuspended) return false;
  const isOwner = picture.ownerId === viewer.id;
  const isForDesk = viewer.isModerator && picture.isForStaff;
  return picture.purpose === 'kyc'
    ? isForDesk && !isOwner
    : isOwner || picture.isForViewer || isForDesk;
};

export const createMedia = ({ db, disk, clock, audit }) => ({
  /** Decodes an upload into what `store` takes. */
  prepare: async (bytes) => {
    const sizes = await renderSizes(bytes);
    return { ...sizes, fingerprint: await takeFingerprint(sizes.display) };
  },

  // The row comes first, so that the sweep finds whatever a failure leaves in the store.
  store: async (user, purpose, sizes) => {
    const picture = { id: randomUUID(), ownerId: user.id, purpose, createdAt: clock.now() };
    const fingerprint = purpose === 'photo' ? sizes.fingerprint : null;
    await queries.insertMedia(db, { ...picture, fingerprint });
    await forEachSize((size) => disk.put(fileKey(picture, size), sizes[size]));
    return { url: urlOf(picture.id) };
  },

  /**
   * Makes the urls in `fields` (`{photos: [url], photo: url}`) the pictures of a record, in place
   * of any it had. Each must be the owner's own upload for `purpose`. Beside the owner and
   * `viewerIds`, the `audience` is everyone (`public`), moderators (`staff`) or nobody (`private`).
   */
  attach: async (
    tx,
    { recordId, ownerId, fields, audience, purpose = 'photo', viewerIds = [] },
  ) => {
    const wanted = Object.entries(fields).flatMap(([field, urls]) =>
      [urls ?? []].flat().map((url) => ({ field, id: idOf(url) })),
    );
    const own = await queries.lockOwnUploads(tx, {
      ids: wanted.map(({ id }) => id),
      ownerId,
      purpose,
    });
    const ids = own.map(({ id }) => id);
    const stray = wanted.find(({ id }) => !ids.includes(id));
    if (stray) throw invalid({ [stray.field]: 'A photo is no longer available. Add it again.' });

    await queries.deleteUses(tx, recordId);
    await queries.insertUses(tx, { recordId, ids, audience, viewerIds });
  },

  setAudience: queries.setAudience,

  /** Frees a record's pictures. The sweep erases those that no other record shows. */
  detach: queries.deleteUses,

  read: async (viewer, id, size) => {
    const picture = await queries.findWithAudience(db, id, viewer?.id ?? null);
    if (!picture) throw notFound('photo');
    if (!picture.isPublic && !viewer) throw signedOut();
    if (!picture.isPublic && !maySee(viewer, picture)) throw notFound('photo');

    if (picture.purpose === 'kyc') {
      await audit.record(db, {
        actorId: viewer.id,
        action: 'view_document',
        targetType: 'media',
        targetId: id,
        subjectId: picture.ownerId,
      });
    }
    const stream = await disk.getStream(fileKey(picture, size));
    return { stream, type: SIZES[size].type, isPublic: picture.isPublic };
  },

  sweep: async () => {
    const uploadedBefore = shifted(clock.now(), -UNUSED_UPLOAD_LIFETIME);
    // Rows go only once their files have, so a failure leaves them for the next run.
    const eraseBatch = async (tx) => {
      const unused = await queries.deleteUnused(tx, uploadedBefore, SWEEP_BATCH);
      for (const picture of unused)
        await forEachSize((size) => disk.delete(fileKey(picture, size)));
      return unused.length;
    };
    while ((await db.transaction(eraseBatch)) === SWEEP_BATCH);
  },
});
