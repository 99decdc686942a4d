import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createStore } from 'zustand/vanilla';
import { keepSending, outboxIn } from '../../src/utils/outbox.js';
import { createTranscript, hasGap } from '../../src/utils/transcript.js';
import { ok } from './client.js';

/** What can become of one attempt to send. */
export const FATES = ['fine', 'lost', 'ack lost', 'late', 'repeated', 'busy', 'killed'];

/**
 * The app's own outbox and transcript on a real socket, behind a network that deals each attempt
 * the next of `fates`, and each live message the next of `echoes`: how many times it arrives.
 */
export const createChatDevice = ({ person, socket, thread, fates = [], echoes = [], upload }) => {
  const [fatesLeft, echoesLeft] = [[...fates], [...echoes]];
  const inFlight = [];
  const heldUp = [];
  let messages = [];
  let app;

  const transcript = createTranscript({
    read: () => messages,
    write: (next) => (messages = next),
    fetchPage: (query) =>
      ok(person.get(`/threads/${thread.id}/messages?${new URLSearchParams(query)}`)),
  });
  const receive = (message) => {
    transcript.add([message]);
    if (hasGap(messages)) inFlight.push(transcript.catchUp());
  };
  socket.on('message:new', (message) => {
    for (let copies = echoesLeft.shift() ?? 1; copies > 0; copies -= 1) receive(message);
  });

  const timedOut = () => Promise.reject(new Error('timed out'));
  const releaseHeldUp = () => inFlight.push(...heldUp.splice(0).map((deliver) => deliver()));
  const attempts = {
    fine: (deliver) => deliver().finally(releaseHeldUp),
    lost: timedOut,
    'ack lost': (deliver) => deliver().then(timedOut),
    late: (deliver) => timedOut(heldUp.push(deliver)),
    repeated: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
    busy: async () => ({ error: { code: 'unavailable', message: 'Busy' } }),
    broken: async () => ({ error: { code: 'server_error', message: 'Broken' } }),
    killed: (deliver) => deliver().finally(restart),
  };

  const link = Object.assign(new EventEmitter(), {
    connected: true,
    io: { engine: { close: () => link.emit('connect') } },
    timeout: () => ({
      emitWithAck: (...event) =>
        attempts[fatesLeft.shift() ?? 'fine'](() => socket.emitWithAck(...event)),
    }),
  });

  function restart() {
    app?.stop();
    const entries = JSON.parse(JSON.stringify(app?.outbox.entries() ?? []));
    const outbox = outboxIn(createStore(() => ({ entries })));
    outbox.subscribe(() => link.emit('outbox'));
    app = { outbox };
    app.stop = keepSending({
      outbox,
      socket: link,
      upload,
      onSent: receive,
      timing: { pauseMs: 0 },
    });
  }
  restart();

  const setConnected = (connected) => {
    link.connected = connected;
    if (connected) link.emit('connect');
  };

  const drained = async () => {
    setConnected(true);
    while (app.outbox.entries().some(({ failure }) => !failure)) {
      await EventEmitter.once(link, 'outbox');
    }
  };

  return {
    transcript,
    restart,
    setConnected,
    drained,
    unsent: () => app.outbox.entries(),
    queue: (entry) => app.outbox.enqueue({ threadId: thread.id, clientId: randomUUID(), ...entry }),

    /** Lets everything arrive, then catches up as the app does on a reconnect. */
    settle: async () => {
      await drained();
      releaseHeldUp();
      while (inFlight.length > 0) await inFlight.shift();
      return transcript.catchUp();
    },
  };
};
