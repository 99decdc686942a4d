import { Logger, runOnce } from 'graphile-worker';
import sharp from 'sharp';
import { FINDINGS } from '../../rules/vetting/index.js';
import { searchAreas } from '../../server/src/areas/gazetteer.js';
import { sql } from '../../server/src/core/sql.js';

/** What each part of the demo builds with. */
export const createStage = ({ parts, standIns }) => {
  const { db, media, moderation, settings, handedIn } = parts;
  const drawn = new Map();
  const uploaded = new Set();

  // Drawing is the slow part, so a picture that is used again is drawn once.
  const draw = (svg) => {
    if (!drawn.has(svg))
      drawn.set(svg, sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer().then(media.prepare));
    return drawn.get(svg);
  };

  const runQueued = () =>
    runOnce({
      connectionString: settings.databaseUrl,
      concurrency: 4,
      noHandleSignals: true,
      taskList: handedIn.tasks,
      logger: new Logger(() => () => {}),
    });

  // Two drawings that differ only in colour are taken for one photo, so the moderator passes them.
  const approveLookalikes = async () => {
    const moderator = await db.row(sql`select id from users where is_moderator`);
    const cases = await db.rows(sql`
      select id from moderation_cases
      where status = 'open' and reasons = ${[FINDINGS.reused_photo]}`);
    for (const { id } of cases) await moderation.decide(moderator, id, { decision: 'approve' });
    return cases.length > 0;
  };

  return {
    parts,
    standIns,
    draw,

    /** Calls a service's `action(tx, …)` in a transaction of its own. */
    commit: (action, ...args) => db.transaction((tx) => action(tx, ...args)),

    area: (name, city) => searchAreas({ q: name, city, limit: 1 })[0],

    /**
     * Uploads a drawing as `owner`, and gives its url. A drawing that is used again stands for
     * another photo, so only its first upload has its fingerprint.
     */
    upload: async (owner, svg, purpose = 'photo') => {
      const isRepeat = uploaded.has(svg);
      uploaded.add(svg);
      const sizes = { ...(await draw(svg)), ...(isRepeat && { fingerprint: null }) };
      return (await media.store(owner, purpose, sizes)).url;
    },

    /** Runs `work` with the clock set back. */
    ago: async (ms, work) => {
      standIns.clock.move(-ms);
      const result = await work();
      standIns.clock.move(ms);
      return result;
    },

    /** Decides the open case on a target. `verdict` is `{decision, note, publicSummary}`. */
    decide: async (moderator, targetId, verdict) => {
      const { id } = await db.row(
        sql`select id from moderation_cases where target_id = ${targetId} and status = 'open'`,
      );
      return moderation.decide(moderator, id, verdict);
    },

    /** Runs whatever is queued. The server's own worker has not started yet. */
    runJobs: async () => {
      do await runQueued();
      while (await approveLookalikes());
    },
  };
};
