// How long a message takes to reach someone on the other node, beside how long its ack takes.
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { printTable } from '../../bench/harness/report.js';
import { say } from '../support/chat.js';
import { startCluster } from './cluster.js';
import { settleTown } from './town.js';

const USERS = 200;
// Five runs of this many stay within what each person may send in a minute.
const MESSAGES = 15_000;
const LANES = 64;
const MOST_TIMES_SLOWER = 3;

const percentile = (times, share) =>
  times.toSorted((a, b) => a - b)[Math.floor(times.length * share)];

const connectAll = async (cluster, { homes }) => {
  const sockets = new Map();
  for (const { owner, tenant } of homes) {
    sockets.set(owner, await owner.connect(cluster.addressOf(0)));
    sockets.set(tenant, await tenant.connect(cluster.addressOf(1)));
  }
  return sockets;
};

/** Gives `send()`, which gives promises of the milliseconds to the `ack` and to the `delivery`. */
const createSender = (sockets, { threads }) => {
  const arrivals = new EventTarget();
  for (const [person, socket] of sockets) {
    socket.on('message:new', ({ senderId, text }) => {
      if (senderId !== person.id) arrivals.dispatchEvent(new Event(text));
    });
  }
  let sent = 0;

  return () => {
    const thread = threads[(sent += 1) % threads.length];
    const sender = thread.members[(sent + Math.floor(sent / threads.length)) % 2];
    const text = `Is the flat still free? I can visit on Saturday morning. ${sent}`;
    const began = performance.now();
    const elapsed = ({ error }) => {
      if (error) throw new Error(error.message);
      return performance.now() - began;
    };
    return {
      delivery: once(arrivals, text).then(elapsed),
      ack: say(sockets.get(sender), thread, text).then(elapsed),
    };
  };
};

const peakRate = async (send) => {
  const began = performance.now();
  const deliveries = [];
  const lane = async () => {
    while (deliveries.length < MESSAGES) {
      const { ack, delivery } = send();
      deliveries.push(delivery);
      await ack;
    }
  };
  await Promise.all(Array.from({ length: LANES }, lane));
  const rate = (MESSAGES * 1000) / (performance.now() - began);
  await Promise.all(deliveries);
  return rate;
};

// By the clock, not by the acks, so that a slow moment does not thin out the load.
const timesAt = async (rate, send) => {
  const began = performance.now();
  const sends = [];
  while (sends.length < MESSAGES) {
    while (sends.length < ((performance.now() - began) * rate) / 1000) sends.push(send());
    await sleep(1);
  }
  return Promise.all(['ack', 'delivery'].map((end) => Promise.all(sends.map((one) => one[end]))));
};

const cluster = await startCluster();
try {
  const town = await settleTown(cluster, USERS);
  const send = createSender(await connectAll(cluster, town), town);
  const peak = Math.max(await peakRate(send), await peakRate(send));
  const rows = [];
  while (rows.length < 3) {
    const [acks, deliveries] = await timesAt(peak / 2, send);
    const row = [0.5, 0.99].flatMap((share) => [acks, deliveries].map((t) => percentile(t, share)));
    rows.push([...row, row[3] / row[2]]);
  }
  printTable(
    `Across two nodes at half of ${Math.round(peak)} messages a second, in ms`,
    ['Ack p50', 'Delivery p50', 'Ack p99', 'Delivery p99', 'Delivery p99 ÷ ack p99'],
    rows.map((row) => row.map((figure) => figure.toFixed(1))),
  );
  process.exitCode = rows.some((row) => row.at(-1) > MOST_TIMES_SLOWER) ? 1 : 0;
} finally {
  await cluster.stop();
}
