import { links } from '../../../rules/links.js';
import { IN_REVIEW } from '../../../rules/publishing.js';
import { addJob } from '../core/jobs.js';
import { tellTopics } from '../core/topics.js';

/** The review that every version passes before it is shown: by the AI, and by a person if in doubt. */
export const createReview = (parts, kind, queries) => {
  const { db, clock, moderation, notifications, handedIn } = parts;
  const { noun, rejectedStatus } = kind.lifecycle;
  const task = `review_${noun}`;

  const tellOwner = (tx, record, notice) =>
    notifications.send(tx, record.ownerId, { ...notice, link: links[noun](record.id) });

  const approve = async (tx, record, { quiet }) => {
    const live = await queries.update(tx, record.id, {
      status: 'active',
      approvedVersion: record.version,
      approvedTitle: kind.titleOf(record),
      holdReason: null,
      findings: null,
      updatedAt: clock.now(),
    });
    await tellOwner(tx, live, { title: `Your ${noun} is live`, body: live.approvedTitle, quiet });
    await tellTopics(handedIn.onLive, tx, { noun, record: live });
  };

  // The approval goes too, or pausing and resuming would bring the same version back.
  const reject = (tx, record, changes) =>
    queries.update(tx, record.id, {
      ...changes,
      status: rejectedStatus,
      approvedVersion: null,
      updatedAt: clock.now(),
    });

  const cancel = (tx, { id }) => moderation.withdraw(tx, { kind: noun, targetId: id });

  const screen = async ({ id, version }) => {
    const isWaiting = (record) => record?.status === IN_REVIEW && record.version === version;
    const submitted = await queries.find(db, id);
    if (!isWaiting(submitted)) return;
    const findings = await handedIn.vetting.inspect(noun, submitted);
    const { verdict, reasons } = await moderation.screen(kind.textOf(submitted));

    await db.transaction(async (tx) => {
      // A verdict applies only to the version that it judged.
      const record = await queries.lock(tx, id);
      if (!isWaiting(record)) return;
      const doubts = [
        record.holdReason,
        ...findings.map(({ reason }) => reason),
        // Pausing and resuming must not buy a second opinion from the AI.
        record.referredVersion === version && 'This same version was sent to a moderator before.',
      ].filter(Boolean);
      if (verdict === 'pass' && doubts.length === 0) return approve(tx, record, { quiet: true });

      await queries.update(tx, id, {
        referredVersion: version,
        findings: JSON.stringify(findings),
      });
      await moderation.open(tx, {
        kind: noun,
        targetId: id,
        subjectId: record.ownerId,
        reasons: [...doubts, ...reasons],
      });
    });
  };

  return {
    request: (tx, { id, version }) => addJob(tx, task, { id, version }),
    cancel,

    tasks: { [task]: screen },

    cases: {
      [noun]: {
        lock: (tx, { targetId }) => queries.lock(tx, targetId),

        describe: async (tx, { targetId }) => {
          const record = await queries.find(tx, targetId);
          const findings = await handedIn.vetting.describe(record.findings ?? []);
          return { ...kind.ownReply.parse(record), findings };
        },

        decide: async (tx, { targetId }, { approved, note }) => {
          const record = await queries.lock(tx, targetId);
          if (approved) return approve(tx, record, { quiet: false });
          await reject(tx, record, { rejectReason: note });
          await tellOwner(tx, record, { title: `Your ${noun} was not approved`, body: note });
        },
      },
    },

    flaggable: {
      [noun]: {
        find: async (tx, id, reporter) => {
          const record = await (reporter
            ? queries.findReadable(tx, reporter, id)
            : queries.find(tx, id));
          return (
            record && {
              authorId: record.ownerId,
              title: kind.titleOf(record),
              text: kind.textOf(record),
              photos: record.deletedAt ? [] : record.photos,
              link: links[noun](id),
            }
          );
        },

        takeDown: async (tx, id, reason) => {
          const record = await queries.lock(tx, id);
          if (!record) return;
          await cancel(tx, record);
          const holdReason = `It was taken down after a report: ${reason}`;
          await reject(tx, record, { rejectReason: reason, holdReason });
        },
      },
    },
  };
};
