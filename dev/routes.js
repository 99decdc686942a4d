import { CronExpressionParser } from 'cron-parser';
import * as z from 'zod';
import { id, phone } from '../rules/fields.js';
import { found } from '../server/src/core/errors.js';
import { jobsSettled } from './jobs.js';
import { AI_MODES } from './standIns/ai.js';

const route = (schema) => ({ config: { access: 'open' }, schema: { ...schema, hide: true } });

const nextRunAfter = (pattern, time) =>
  CronExpressionParser.parse(pattern, { currentDate: time, tz: 'UTC' }).next().toDate();

/** Lets a developer or a test see and steer the stand-ins. */
export const devRoutes = async (api, { standIns, parts }) => {
  const { db, handedIn } = parts;
  const { sms, push, ai, clock } = standIns;

  api.get('/dev/sms', route({ querystring: z.object({ phone }) }), async ({ query }) => ({
    code: found(sms.lastCodeFor(query.phone), 'code'),
  }));

  api.get('/dev/push', route({ querystring: z.object({ userId: id }) }), async ({ query }) => ({
    items: push.sentTo(query.userId),
  }));

  api.get(
    '/dev/latest',
    route({ querystring: z.object({ userId: id.optional() }) }),
    async ({ query }) => {
      const latestOf = (list) => ({ ...list.at(-1), count: list.length });
      return { text: latestOf(sms.texts), push: latestOf(push.sentTo(query.userId)) };
    },
  );

  api.post('/dev/ai', route({ body: z.object({ mode: z.enum(AI_MODES) }) }), async ({ body }) => {
    ai.mode = body.mode;
    return body;
  });

  api.post(
    '/dev/clock',
    route({ body: z.object({ advanceMs: z.number().min(0) }) }),
    async ({ body }) => {
      const before = clock.now();
      clock.move(body.advanceMs);
      const now = clock.now();
      for (const [task, pattern] of Object.entries(handedIn.schedule)) {
        if (nextRunAfter(pattern, before) <= now) await handedIn.tasks[task]({});
      }
      await jobsSettled(db);
      return { now };
    },
  );
};
