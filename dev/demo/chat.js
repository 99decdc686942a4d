import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { drawItem } from '../art/index.js';
import { postItem } from './acts.js';
import * as conversations from './conversations.js';

const REPLY_TIME = 4 * MINUTE;

const lengthOf = (line) => (typeof line === 'number' ? line : REPLY_TIME);

/**
 * Plays `lines` (see conversations.js) in a chat about a listing or an item, so that it `ended`
 * that long ago. The last speaker's turn stays unread, unless `isRead`. Gives the thread.
 */
export const playConversation = async (stage, { asker, about, lines, ended, isRead }) => {
  const { parts, upload, commit, ago, runJobs } = stage;
  const { chat } = parts;
  const cast = { asker, owner: { id: about.ownerId } };
  const context = { contextType: about.kind ? 'listing' : 'item', contextId: about.id };
  let age = lines.reduce((sum, line) => sum + lengthOf(line), ended);
  const thread = await ago(age, () => commit(chat.open, asker, context));

  const speak = async ([role, words]) => {
    const person = cast[role];
    const content = words.startsWith('<svg')
      ? { imageUrl: await upload(person, words, 'chat') }
      : { text: words };
    await chat.markRead(person, thread.id, Infinity);
    await chat.send(person, { ...content, threadId: thread.id, clientId: randomUUID() });
  };

  for (const line of lines) {
    age -= lengthOf(line);
    if (Array.isArray(line)) await ago(age, () => speak(line));
  }
  if (isRead)
    for (const person of Object.values(cast)) await chat.markRead(person, thread.id, Infinity);
  else await ago(ended, runJobs);
  return thread;
};

const postBookshelf = (stage, owner) =>
  stage.ago(9 * DAY, async () => {
    const posted = await postItem(stage, {
      owner,
      place: stage.area('Kharadi', 'Pune'),
      category: 'furniture',
      condition: 'good',
      title: 'Sheesham wood bookshelf',
      price: 2800,
      pictures: [drawItem({ thing: 'bookshelf', seed: 'chat' })],
    });
    await stage.runJobs();
    return posted;
  });

export const loadChat = async (stage) => {
  const { parts, people } = stage;
  const { seeker, landlord, members } = people;
  const [mother, seller, , dogOwner] = members;
  const listing = (condition) =>
    parts.db.row(sql`select * from listings where is_shown and ${condition} order by created_at`);
  const homeOfType = (type) => listing(sql`owner_id = ${landlord.id} and type = ${type}`);
  const play = (conversation, asker, about, ending) =>
    playConversation(stage, { asker, about, lines: conversation(about), ...ending });

  const women = members.filter(({ gender, city }) => gender === 'female' && city === seeker.city);
  const room = await listing(sql`owner_id = any(${women.map(({ id }) => id)})`);
  // Half past one in UTC is seven in the evening in India.
  const lastEvening = (parts.clock.now() - 13.5 * HOUR) % DAY;
  const finished = (daysAgo) => ({ ended: lastEvening + daysAgo * DAY, isRead: true });
  const bookshelf = await postBookshelf(stage, seller);

  await play(conversations.itemSale, seeker, bookshelf, finished(1));
  await parts.items.act(seller, bookshelf.id, 'sold');
  await play(conversations.honestDeal, seeker, await homeOfType('2BHK'), finished(0));
  await play(conversations.flatmateIntroduction, seeker, room, { ended: 20 * MINUTE });
  await play(conversations.petEnquiry, dogOwner, await homeOfType('1BHK'), finished(1));
  await play(conversations.familyEnquiry, mother, await homeOfType('3BHK+'), { ended: HOUR });
};
