import { isDeepStrictEqual } from 'node:util';
import { blurPosition, geohashOf } from '../../../rules/geo.js';
import { badgeCovers } from '../../../rules/kyc.js';
import { COUNTED_STATUSES, IN_REVIEW, statusAfter } from '../../../rules/publishing.js';
import { DAY, shifted } from '../../../rules/time.js';
import { conflict, forbidden, found, notFound, validated } from '../core/errors.js';
import { tellTopics } from '../core/topics.js';
import { personalPublished } from './personal.js';
import { deletePriceChangesBefore, insertPriceChange, queriesFor } from './queries.js';
import { createReview } from './review.js';

const VERIFY_FIRST = {
  id: 'Verify your ID before you publish.',
  landlord: 'Verify your ID and a property document before you publish a rental.',
};

const placed = (content) => {
  const position = blurPosition(content);
  return { ...content, ...position, geohash: geohashOf(position) };
};

/**
 * The life of a listing or an item: the gate, the limit, the review and the owner's actions.
 * `kind` gives its `table`, `lifecycle`, `priceField`, `input` schema, `publicReply` and `ownReply`
 * schemas, and `titleOf` and `textOf` a record. It may `derive` more columns from the content.
 */
export const createPublishing = (parts, kind) => {
  const { db, clock, accounts, media } = parts;
  const { lifecycle, priceField } = kind;
  const { noun, limit } = lifecycle;
  const queries = queriesFor(kind.table);
  const { request, cancel, ...handedIn } = createReview(parts, kind, queries);

  const assertMayPublish = async (tx, owner, record) => {
    const level = lifecycle.badgeNeeded(record);
    if (!badgeCovers(owner.badge, level)) throw forbidden('kyc_required', VERIFY_FIRST[level]);
    if (COUNTED_STATUSES.includes(record.status)) return;
    if ((await queries.countTowardsLimit(tx, owner.id)).count >= limit) {
      const message = `You can have ${limit} ${noun}s live or under review. Take one down first.`;
      throw conflict('limit_reached', message);
    }
  };

  const attachPhotos = (tx, { id, ownerId, photos }) =>
    media.attach(tx, { recordId: id, ownerId, fields: { photos }, audience: 'staff' });

  const asOwner = (user, id, work) =>
    db.transaction(async (tx) => {
      const owner = await accounts.lockActive(tx, user.id);
      const record = found(await queries.lock(tx, id), noun);
      if (record.ownerId === user.id) return work(tx, owner, record);
      if (record.status !== 'active') throw notFound(noun);
      throw forbidden('not_owner', `Only its owner can change this ${noun}.`);
    });

  const move = async (tx, owner, record, action, changes) => {
    const changed = { ...record, ...changes };
    const status = statusAfter(lifecycle, changed, action);
    if (!status) {
      const state = lifecycle.statuses[record.status].toLowerCase();
      throw conflict('wrong_state', `That is not possible: this ${noun}'s state is "${state}".`);
    }
    if (COUNTED_STATUSES.includes(status)) await assertMayPublish(tx, owner, changed);

    const moved = await queries.update(tx, record.id, {
      ...changes,
      status,
      rejectReason: null,
      // A draft may have waited days for verification, and would go live already buried.
      createdAt: action === 'publish' ? clock.now() : undefined,
      updatedAt: clock.now(),
    });
    await cancel(tx, record);
    if (status === IN_REVIEW) await request(tx, changed);
    if (status === 'active') await tellTopics(parts.handedIn.onLive, tx, { noun, record: moved });
    return queries.find(tx, record.id);
  };

  const edit = async (tx, owner, record, changes) => {
    const { draft, ...content } = placed(validated(kind.input, { ...record, ...changes }));
    const isUnchanged = isDeepStrictEqual({ ...record, ...content }, record);
    // What a moderator refused, sent back as it was, is the same version and returns to them.
    const version = record.version + (record.rejectReason && isUnchanged ? 0 : 1);
    const columns = { ...content, ...kind.derive?.(content), version };
    const edited = await move(tx, owner, record, 'edit', columns);
    await attachPhotos(tx, edited);
    if (edited[priceField] !== record[priceField]) {
      const changedAt = clock.now();
      await insertPriceChange(tx, {
        recordId: record.id,
        cell: edited.cell,
        oldPrice: record[priceField],
        changedAt,
      });
    }
    await tellTopics(parts.handedIn.onEdit, tx, { noun, before: record, record: edited });
    return queries.find(tx, record.id);
  };

  return {
    handedIn: {
      ...handedIn,
      tasks: {
        ...handedIn.tasks,
        sweepPriceChanges: () => deletePriceChangesBefore(db, shifted(clock.now(), -DAY)),
      },
      schedule: { sweepPriceChanges: '50 * * * *' },
      personal: personalPublished(kind, queries),
      onSuspend: queries.markOwnerSuspended,
    },

    /** Whatever its state and whoever asks: for other topics, never for a reply. */
    find: queries.find,
    findReadable: queries.findReadable,
    asOwner,

    read: async (viewer, id) => {
      const record = found(await queries.findReadable(db, viewer, id), noun);
      const isInsider = record.ownerId === viewer.id || viewer.isModerator;
      return isInsider ? record : kind.publicReply.parse(record);
    },

    listOwn: (user, paging) => queries.pageOfOwn(db, user.id, paging),

    create: async (tx, user, { draft, ...content }) => {
      const owner = await accounts.lockActive(tx, user.id);
      if (!draft) await assertMayPublish(tx, owner, content);
      const now = clock.now();
      const record = await queries.insert(tx, {
        ...placed(content),
        ...kind.derive?.(content),
        ownerId: user.id,
        status: draft ? 'draft' : IN_REVIEW,
        createdAt: now,
        updatedAt: now,
      });
      await attachPhotos(tx, record);
      await tellTopics(parts.handedIn.onCreate, tx, { noun, record });
      if (!draft) await request(tx, record);
      return queries.find(tx, record.id);
    },

    edit: (user, id, changes) =>
      asOwner(user, id, (tx, owner, record) => edit(tx, owner, record, changes)),

    /** Any action in the lifecycle but `edit`. */
    act: (user, id, action) =>
      asOwner(user, id, (tx, owner, record) => move(tx, owner, record, action)),

    remove: (user, id) =>
      asOwner(user, id, async (tx, owner, record) => {
        await queries.update(tx, id, { status: 'removed', deletedAt: clock.now() });
        await cancel(tx, record);
        await media.detach(tx, id);
        await tellTopics(parts.handedIn.onRemove, tx, { noun, record });
      }),
  };
};
