// A transcript is the messages of one thread that this device holds, in order of `seq`. They come
// from history, live events and acks, in any order and any number of times, so it can have gaps.
import { MAX_PAGE_SIZE } from '../../rules/paging.js';
import { dependsOnRegister } from '../../rules/shield.js';

// After a longer absence, the latest messages matter more than joining up with the old ones.
const MOST_PAGES_TO_CATCH_UP = 4;

export const mergeBySeq = (held, arrived) =>
  [...new Map([...held, ...arrived].map((message) => [message.seq, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );

/** The messages before the first gap. */
export const unbrokenRun = (held) => held.filter(({ seq }, index) => seq === held[0].seq + index);

export const hasGap = (held) => unbrokenRun(held).length < held.length;

export const hasEarlier = (held) => held[0]?.seq > 1;

export const lacksFirstPage = (held) => hasEarlier(held) && held.length < MAX_PAGE_SIZE;

/** The outbox entries that the transcript does not show already. History can beat the ack. */
export const notYetIn = (held, entries, senderId) => {
  const mine = held.filter((message) => message.senderId === senderId);
  const stored = new Set(mine.map(({ clientId }) => clientId));
  return entries.filter(({ clientId }) => !stored.has(clientId));
};

/** `read()` and `write(messages)` reach where it is kept, and `fetchPage(query)` the history. */
export const createTranscript = ({ read, write, fetchPage }) => {
  const add = (messages) => write(mergeBySeq(read(), messages));

  const addPage = async (query) => {
    const page = await fetchPage({ limit: MAX_PAGE_SIZE, ...query });
    add(page.items);
    return page;
  };

  const loadEarlier = () => addPage({ afterSeq: Math.max(0, read()[0].seq - 1 - MAX_PAGE_SIZE) });

  const startFromLatest = async () => {
    const oldest = (await addPage()).items.at(-1);
    if (oldest) write(read().filter(({ seq }) => seq >= oldest.seq));
  };

  const fillForward = async () => {
    for (let pages = 0; pages < MOST_PAGES_TO_CATCH_UP && read().length > 0; pages += 1) {
      const { nextCursor } = await addPage({ afterSeq: unbrokenRun(read()).at(-1).seq });
      if (!nextCursor) return;
    }
    await startFromLatest();
  };

  // A message never changes, but its warning follows the fraud register.
  const refreshWarnings = async (held) => {
    let freshUpTo = (read()[0]?.seq ?? Infinity) - 1;
    for (const { seq } of held.filter(dependsOnRegister)) {
      if (seq <= freshUpTo) continue;
      await addPage({ afterSeq: seq - 1 });
      freshUpTo = seq - 1 + MAX_PAGE_SIZE;
    }
  };

  return {
    read,
    add,
    loadEarlier,

    /** Fetches whatever was missed, and gives the transcript. */
    catchUp: async () => {
      const held = read();
      await fillForward();
      await refreshWarnings(held);
      if (lacksFirstPage(read())) await loadEarlier();
      return read();
    },
  };
};
