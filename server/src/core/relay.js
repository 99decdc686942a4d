import { randomUUID } from 'node:crypto';

// A NOTIFY for each event would cost nearly as much as storing a message.
export const BATCH_GAP_MS = 20;
export const PULSE_MS = 1000;
export const OVERTAKEN_MS = 1000;
export const SILENCE_MS = 4000;

/**
 * Gathers this node's events into numbered batches for `publish`. An event leaves at once unless a
 * batch is on its way, so a slow database makes batches larger and never makes a queue of them.
 * A quiet node sends empty ones, so that a lost batch always shows as a gap.
 */
export const createOutgoing = (publish) => {
  const node = randomUUID();
  const events = [];
  let number = 0;
  let isSending = false;

  const send = (marks) =>
    publish({ node, number: (number += 1), events: events.splice(0), ...marks });
  const sendWaiting = async () => {
    isSending = true;
    while (events.length > 0)
      await Promise.all([send(), new Promise((resolve) => setTimeout(resolve, BATCH_GAP_MS))]);
    isSending = false;
  };
  const pulse = setInterval(send, PULSE_MS);

  return {
    add: (event) => {
      events.push(event);
      if (!isSending) sendWaiting();
    },
    close: () => {
      clearInterval(pulse);
      send({ isLast: true });
    },
  };
};

/**
 * Hands other nodes' events to `deliver` in the order sent, and calls `onMissed` whenever one may
 * have been lost: a batch never came, or a node fell silent with something perhaps left unsaid.
 */
export const createIncoming = ({ deliver, onMissed }) => {
  const senders = new Map();

  const forget = (node) => {
    const { silence, patience } = senders.get(node);
    [silence, patience].forEach(clearTimeout);
    senders.delete(node);
  };

  const giveUpOn = (node) => {
    const held = [...senders.get(node).held.values()].sort((a, b) => a.number - b.number);
    for (const { events } of held) events.forEach(deliver);
    forget(node);
    onMissed();
  };

  return {
    receive: (batch) => {
      const { node, number } = batch;
      if (!senders.has(node)) {
        senders.set(node, { next: number, held: new Map() });
        if (number > 1) onMissed();
      }
      const sender = senders.get(node);
      const { held } = sender;
      clearTimeout(sender.silence);
      sender.silence = setTimeout(giveUpOn, SILENCE_MS, node);
      if (number < sender.next) return batch.events.forEach(deliver);

      held.set(number, batch);
      for (; held.has(sender.next); held.delete(sender.next++)) {
        const { events, isLast } = held.get(sender.next);
        events.forEach(deliver);
        if (isLast) return forget(node);
        sender.patience = clearTimeout(sender.patience);
      }
      // A batch too large for NOTIFY comes through a table, and later ones overtake it.
      if (held.size > 0) sender.patience ??= setTimeout(giveUpOn, OVERTAKEN_MS, node);
    },
    close: () => [...senders.keys()].forEach(forget),
  };
};
