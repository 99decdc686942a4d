import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { drawItem, drawPortrait } from '../art/index.js';
import { createRandom } from '../random.js';
import { ensureAccount } from '../testLogins.js';
import { postHome, postItem, SPECIMEN, submitPapers } from './acts.js';
import * as stories from './deskStories.js';
import { inventHome } from './homes.js';
import { LOCALITIES } from './places.js';

const CITY = 'Pune';

const createActs = (stage) => {
  const { parts, standIns, people, area, commit, ago, runJobs } = stage;
  const random = createRandom('desk');
  const lately = (work) => ago(random.int(5, 30 * 60) * MINUTE, work);
  let joined = 0;

  return {
    random,
    lately,

    apply: async ({ name, gender, address, idName = name, selfieOf = name }, specimen) => {
      const phone = `+91900009${String(joined++).padStart(4, '0')}`;
      const user = await ensureAccount(parts, { name, phone, city: CITY });
      const holder = specimen ?? { name: idName, address: address ?? CITY, seed: name, gender };
      const portrait = drawPortrait({ seed: selfieOf, gender });
      const submission = await submitPapers(stage, user, {
        portrait,
        holder,
        hasBill: Boolean(address),
      });
      return { ...user, gender, submission };
    },

    /** Posts a listing or item, which the AI stand-in answers in the mode `ai`. */
    publish: (post, owner, { place = 'Hadapsar', ai = 'flag', ...fields }) => {
      const work = async () => {
        const record = await post(stage, { ...fields, owner, place: area(place, CITY) });
        standIns.ai.mode = ai;
        await runJobs();
        standIns.ai.mode = 'pass';
        return record;
      };
      return ai === 'pass' ? ago(25 * DAY, work) : lately(work);
    },

    flag: (
      targetType,
      { id: targetId },
      reasons = [],
      reporters = random.shuffle(people.members),
    ) =>
      lately(async () => {
        for (const [index, reason] of reasons.entries()) {
          await commit(parts.flags.raise, reporters[index], { targetType, targetId, reason });
        }
      }),
  };
};

const loadRegulars = async (
  { parts, people: { moderator }, ago, decide },
  { apply, flag, random },
) => {
  const cast = {};
  for (const [key, person] of Object.entries(stories.REGULARS)) {
    await ago(random.int(30, 80) * DAY + random.int(1, 600) * MINUTE, async () => {
      cast[key] = await apply({ ...person, address: CITY }, SPECIMEN);
      await decide(moderator, cast[key].submission.id, { decision: 'approve' });
    });
  }

  const { suspend, restore } = parts.desk;
  const { bunty, mohan } = cast;
  await ago(21 * DAY, async () => {
    await flag('user', bunty, ['Broker']);
    await decide(moderator, bunty.id, { decision: 'reject', note: 'Do not offer brokerage.' });
  });
  await ago(340 * HOUR, () =>
    suspend(moderator, bunty.id, { reason: 'You kept asking for brokerage after a warning.' }),
  );
  await ago(170 * HOUR, () => restore(moderator, bunty.id, { reason: 'Your suspension is over.' }));
  await ago(75 * HOUR, () =>
    suspend(moderator, mohan.id, { reason: 'You used documents that are not your own.' }),
  );
  return cast;
};

const loadPublished = async ({ parts, people, commit, ago }, { publish, flag, random }, cast) => {
  const last = {};
  for (const { by, flags, ...home } of stories.HOMES) {
    const usual = {
      type: home.type,
      usualRent: LOCALITIES[CITY][home.place],
      gender: cast[by].gender,
    };
    const fields = { ...inventHome(usual, random), ...home };
    last.listing = await publish(postHome, cast[by], fields);
    await flag('listing', last.listing, flags);
  }
  for (const { by, flags, thing, ...item } of stories.GOODS) {
    const fields = { ...item, condition: 'good', pictures: [drawItem({ thing, seed: by })] };
    last.item = await publish(postItem, cast[by], fields);
    await flag('item', last.item, flags);
  }

  for (const [contextType, chat] of Object.entries(stories.CHATS)) {
    const { id: contextId, ownerId } = last[contextType];
    const asker = random.pick(people.members);
    const thread = await ago(2 * DAY, () =>
      commit(parts.chat.open, asker, { contextType, contextId }),
    );
    for (const [index, text] of chat.lines.entries()) {
      const message = { threadId: thread.id, clientId: randomUUID(), text };
      const sender = index % 2 ? { id: ownerId } : asker;
      await ago(2 * DAY - index * 7 * MINUTE, () => parts.chat.send(sender, message));
    }
    await flag('thread', thread, [chat.flag], [asker]);
  }
};

const loadWords = async ({ parts, area, commit, ago, runJobs }, { flag }, cast) => {
  const { areaKey } = area('Hadapsar', CITY);
  const write = (...args) => ago(2 * DAY, () => commit(...args));
  const { COMMENT, SAFETY_REPORT } = stories;

  const posts = [];
  for (const { by, text } of stories.POSTS) {
    posts.push(
      await write(parts.community.post, cast[by], { areaKey, text, images: [], tags: [] }),
    );
  }
  const comment = await write(parts.community.comment, cast[COMMENT.by], posts[1].id, {
    text: COMMENT.text,
  });
  const report = await write(parts.safety.file, cast[SAFETY_REPORT.by], {
    areaKey,
    text: SAFETY_REPORT.text,
    category: 'incident',
    severity: 5,
    timeOfDay: 'night',
  });
  await runJobs();

  for (const [index, post] of posts.entries()) await flag('post', post, stories.POSTS[index].flags);
  await flag('comment', comment, COMMENT.flags);
  await flag('safety_report', report, SAFETY_REPORT.flags);
};

export const loadDesk = async (stage) => {
  const acts = createActs(stage);
  const cast = await loadRegulars(stage, acts);
  await loadPublished(stage, acts, cast);
  await loadWords(stage, acts, cast);
  for (const [key, flags] of Object.entries(stories.REPORTED_PEOPLE)) {
    await acts.flag('user', cast[key], flags);
  }
  for (const applicant of stories.APPLICANTS) await acts.lately(() => acts.apply(applicant));
};
