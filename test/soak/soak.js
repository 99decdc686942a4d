import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '../../dev/random.js';
import { links } from '../../rules/links.js';
import { MINUTE } from '../../rules/time.js';
import { auditMessages, auditWrites, countUnreviewed } from './audit.js';
import { startCluster } from './cluster.js';
import { FAULTS } from './faults.js';
import { openPhone } from './phone.js';
import { settleTown } from './town.js';
import { createWrites } from './writes.js';

const MESSAGES_BETWEEN_WRITES = 600;
// Over NOTIFY's 8,000 bytes.
const LONG_TEXT = 'किराया'.repeat(500);

/** Whether `isDone` came true before a minute passed with no change in `progress`. */
const comesTrue = async (isDone, progress = () => 0) => {
  for (let last, deadline; !(await isDone()); await sleep(50)) {
    if (last !== progress()) [last, deadline] = [progress(), performance.now() + MINUTE];
    if (performance.now() > deadline) return false;
  }
  return true;
};

const soakOn = async (cluster, phones, { seed, users, messages, faults, onRound }) => {
  const { db, gateways } = cluster;
  const random = createRandom(seed);
  const { everyone, homes, threads } = await settleTown(cluster, users);
  const writes = await createWrites({ homes, phones });

  const counts = { ack: 0 };
  const tally = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const pushes = [];
  gateways.push.notify = (_, { link }) => void pushes.push({ link, at: performance.now() });

  const sent = new Map();
  const lengths = new Map(threads.map((thread) => [thread, 0]));
  const milestones = new Map();
  const onSent = (message) => {
    Object.assign(sent.get(message.clientId), message);
    if (tally('ack') % MESSAGES_BETWEEN_WRITES === 0) writes.beginOneOfEach();
    milestones.get(counts.ack)?.();
  };
  everyone.forEach((person, index) => {
    const own = threads.filter(({ members }) => members.includes(person));
    const address = () => cluster.addressOf(index % 2);
    phones.set(person, openPhone({ person, threads: own, address, tally, onSent }));
  });

  const queueMessage = () => {
    const thread = random.pick(threads);
    const sender = random.pick(thread.members);
    const text = `${random.chance(0.01) ? LONG_TEXT : 'Is the flat still free?'} ${sent.size}`;
    const entry = { threadId: thread.id, clientId: randomUUID(), text };
    sent.set(entry.clientId, { ...entry, senderId: sender.id, turn: sent.size });
    lengths.set(thread, lengths.get(thread) + 1);
    phones.get(sender).outbox.enqueue(entry);
  };
  const isWhole = (thread) =>
    thread.members.every(
      (member) => phones.get(member).messagesIn(thread).length === lengths.get(thread),
    );

  // Each round must come right by itself, or the next one's reconnects would hide what it lost.
  const playRound = async (fault) => {
    const size = messages / faults;
    let struck;
    milestones.set(sent.size + Math.floor(size * (0.5 + random.next() * 0.45)), () => {
      writes.beginOneOfEach();
      struck = { at: performance.now(), over: FAULTS[fault](cluster, random) };
    });
    for (let queued = 0; queued < size; queued += 1) queueMessage();
    const cameRight = await comesTrue(
      () => counts.ack === sent.size && threads.every(isWhole),
      () => counts.ack,
    );
    const ms = performance.now() - struck?.at;
    await struck?.over;
    return { fault, cameRight, ms };
  };

  await comesTrue(() => [...phones.values()].every((phone) => phone.isAtRest()));
  const names = Object.keys(FAULTS);
  const plan = random.shuffle(Array.from({ length: faults }, (_, n) => names[n % names.length]));
  const rounds = [];
  for (const fault of plan) {
    for (const phone of phones.values()) phone.returnHome();
    const round = await playRound(fault);
    onRound?.(round, rounds.length + 1);
    rounds.push(round);
    if (!round.cameRight) break;
  }

  await writes.finished();
  const emergencies = writes.acknowledged.filter(({ table }) => table === 'maintenance_requests');
  const pushesFor = ({ id }) => pushes.filter(({ link }) => link === links.maintenanceRequest(id));
  await comesTrue(
    async () => emergencies.every((one) => pushesFor(one)[0]) && (await countUnreviewed(db)) === 0,
  );
  const pushWaits = emergencies.map((one) => (pushesFor(one)[0]?.at ?? Infinity) - one.askedAt);
  const chat = await auditMessages({ db, threads, phones, sent });
  const others = await auditWrites(db, writes.acknowledged);

  return {
    rounds,
    refusals: writes.refused,
    figures: {
      'Messages acknowledged': counts.ack,
      'Listings, items, posts and emergencies acknowledged': writes.acknowledged.length,
      'Emergency pushes': emergencies.length,
      'Emergency pushes sent twice': emergencies.filter((one) => pushesFor(one)[1]).length,
      'Longest wait for one, ms': Math.round(Math.max(...pushWaits)),
      '503s, tried again': counts.unavailable ?? 0,
      '`resync` events heard': counts.resync ?? 0,
    },
    violations: {
      'Messages lost': chat.lost,
      'Messages doubled': chat.doubled,
      'Messages reordered': chat.reordered,
      "Phones' chats that differ from the database": chat.wrongTranscripts,
      'Other writes lost': others.lost,
      'Other writes doubled': others.doubled,
      'Other writes refused': writes.refused.length,
      'Emergency pushes dropped or over a minute late': pushWaits.filter((ms) => ms > MINUTE)
        .length,
      'Listings and items stuck in review': await countUnreviewed(db),
      '500s': counts.server_error ?? 0,
      'Nodes that crashed': cluster.crashes.length,
      'Faults not recovered from': rounds.filter((one) => !one.cameRight).length,
    },
  };
};

/** Plays `faults` rounds of messages and other writes, with a fault in each. */
export const soak = async (options) => {
  const cluster = await startCluster();
  const phones = new Map();
  try {
    return await soakOn(cluster, phones, options);
  } finally {
    for (const phone of phones.values()) phone.close();
    await cluster.stop();
  }
};
