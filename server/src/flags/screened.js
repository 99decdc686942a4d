import { FLAG_TARGETS } from '../../../rules/flags.js';
import { forbidden, found } from '../core/errors.js';
import { addJob } from '../core/jobs.js';
import { screenedQueries } from './queries.js';

/**
 * The life of a post, comment or safety report: shown at once, read by the AI right after, hidden
 * for review by a flag, then restored or taken down by a moderator. `kind` gives:
 * - its `targetType` and `table`, and `lockOrder`, the column by which several are locked
 * - `describe(record)`: its `{title, photos, link}`
 * - `lockParent(tx, id)`, if a change to it also changes the row that it belongs to
 * - `onShownChange(tx, record)`, if anything follows its coming into or going out of sight
 */
export const createScreened = ({ db, clock, media, moderation, notifications }, kind) => {
  const { targetType } = kind;
  const noun = FLAG_TARGETS[targetType];
  const task = `screen_${targetType}`;
  const queries = screenedQueries(kind);

  const lock = async (tx, id) => {
    await kind.lockParent?.(tx, id);
    return queries.lock(tx, id);
  };

  const change = async (tx, record, changes) => {
    const changed = await queries.update(tx, record.id, changes);
    if (changed.isShown !== record.isShown) await kind.onShownChange?.(tx, changed);
  };

  const changeIfThere = async (tx, id, changes) => {
    const record = await lock(tx, id);
    if (record) await change(tx, record, changes);
    return record;
  };

  const tellAuthor = (tx, record, notice) =>
    record.authorId &&
    notifications.send(tx, record.authorId, { ...notice, link: kind.describe(record).link });

  const refer = (tx, { id, authorId }, reasons) =>
    moderation.open(tx, {
      kind: 'content',
      targetType,
      targetId: id,
      subjectId: authorId,
      reasons,
    });

  const withdrawCase = (tx, id) => moderation.withdraw(tx, { kind: 'content', targetId: id });

  const hide = async (tx, id) => {
    const before = await changeIfThere(tx, id, { status: 'hidden' });
    if (before?.status !== 'visible') return;
    await tellAuthor(tx, before, {
      title: `Your ${noun} is under review`,
      body: 'It is hidden until a moderator has read it.',
      quiet: true,
    });
  };

  const restore = async (tx, id, note) => {
    const before = await changeIfThere(tx, id, { status: 'visible', isScreened: true });
    if (before?.status !== 'hidden') return;
    await tellAuthor(tx, before, {
      title: `Your ${noun} is now showing`,
      body: note ?? 'A moderator read it and found nothing wrong.',
    });
  };

  const takeDown = (tx, id, removalReason) =>
    changeIfThere(tx, id, { status: 'hidden', isScreened: true, removalReason });

  // What is only under review may still be on someone's screen, so their report is welcome.
  const find = async (tx, id, reporter) => {
    const record = await queries.find(tx, id);
    if (!record || (reporter && record.removalReason)) return undefined;
    return { authorId: record.authorId, text: record.text, ...kind.describe(record) };
  };

  const screen = async ({ id }) => {
    const isWaiting = (record) => record && !record.isScreened;
    const written = await queries.find(db, id);
    if (!isWaiting(written)) return;
    const words = [written.text, ...(written.tags ?? [])].join('\n');
    const { verdict, reasons } = await moderation.screen(words);

    await db.transaction(async (tx) => {
      // A moderator may have decided meanwhile, and the AI does not overrule them.
      const record = await lock(tx, id);
      if (!isWaiting(record)) return;
      await change(tx, record, { isScreened: true });
      if (verdict !== 'pass') await refer(tx, record, reasons);
      if (verdict === 'flag') await hide(tx, id);
    });
  };

  const followSuspension = async (tx, { userId, isSuspended }) => {
    for (const { id } of await queries.listByAuthor(tx, userId)) {
      await changeIfThere(tx, id, { authorSuspended: isSuspended });
    }
  };

  return {
    handedIn: {
      tasks: { [task]: screen },
      flaggable: { [targetType]: { find, lock, hide, restore, takeDown } },
      onSuspend: followSuspension,
    },

    lock,
    withdrawCase,

    /** `pictures` are its fields that hold uploads. With a `holdReason` it waits for a moderator. */
    create: async (tx, author, { pictures, holdReason, ...content }) => {
      const record = await queries.insert(tx, {
        ...content,
        ...pictures,
        authorId: author.id,
        status: holdReason ? 'hidden' : 'visible',
        createdAt: clock.now(),
      });
      if (pictures) {
        await media.attach(tx, {
          recordId: record.id,
          ownerId: author.id,
          fields: pictures,
          audience: record.isShown ? 'public' : 'staff',
        });
      }
      await addJob(tx, task, { id: record.id });
      await (holdReason ? refer(tx, record, [holdReason]) : kind.onShownChange?.(tx, record));
      return record;
    },

    /** `beforehand(tx)` runs once the user is known to be its author. */
    removeOwn: (user, id, beforehand) =>
      db.transaction(async (tx) => {
        const record = found(await lock(tx, id), noun);
        if (record.authorId !== user.id) {
          found(record.isShown, noun);
          throw forbidden('not_author', `Only its author can delete this ${noun}.`);
        }
        await beforehand?.(tx);
        await withdrawCase(tx, id);
        await media.detach(tx, id);
        await queries.remove(tx, id);
      }),
  };
};
