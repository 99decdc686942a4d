import { Logger, runOnce } from 'graphile-worker';
import sharp from 'sharp';
import { searchAreas } from '../../server/src/areas/gazetteer.js';
import { sql } from '../../server/src/core/sql.js';

/** What each part of the demo builds with. */
export const createStage = ({ parts, standIns }) => {
  const { db, media, moderation, settings, handedIn } = parts;
  const drawn = new Map();

  // Drawing is the slow part, so a picture that is used again is drawn once.
  const draw = (svg) => {
    if (!drawn.has(svg))
      drawn.set(svg, sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer().then(media.prepare));
    return drawn.get(svg);
  };

  return {
    parts,
    standIns,
    draw,

    area: (name, city) => searchAreas({ q: name, city, limit: 1 })[0],

    /** Uploads a drawing as `owner`, and gives its url. */
    upload: async (owner, svg, purpose = 'photo') => {
      const sizes = await draw(svg);
      return (await db.transaction((tx) => media.store(tx, owner, purpose, sizes))).url;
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
    runJobs: () =>
      runOnce({
        connectionString: settings.databaseUrl,
        concurrency: 4,
        noHandleSignals: true,
        taskList: handedIn.tasks,
        logger: new Logger(() => () => {}),
      }),
  };
};
