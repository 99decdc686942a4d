import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { request } from 'undici';
import { createStore } from 'zustand/vanilla';
import { keepSending, outboxIn } from '../../src/utils/outbox.js';
import { createTranscript, hasGap } from '../../src/utils/transcript.js';
import { byMethod, createClient } from '../support/client.js';

const TURNED_AWAY_RETRY_MS = 3000;

/**
 * The app without its screens, with each of `threads` open: its own outbox and transcripts, wired
 * as useChatSync and useLiveConnection wire them. It fetches only when the app would.
 */
export const openPhone = ({ person, threads, address, tally, onSent }) => {
  const token = person.tokens.accessToken;
  const http = byMethod(async (method, ...call) => {
    const reply = await createClient(address(), token)[method](...call);
    if (reply.status >= 400) tally(reply.body.code);
    return reply;
  });

  const socket = io(address(), { transports: ['websocket'], forceNew: true, auth: { token } });
  const aim = () => (socket.io.uri = address());
  const connect = () => aim() && socket.connect();
  let retry;
  socket.io.on('reconnect_attempt', aim);
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    tally(error.data?.code);
    retry = setTimeout(connect, TURNED_AWAY_RETRY_MS);
  });

  const queries = new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, { status }) => failures < 1 && !(status < 500) },
    },
  });
  // Every phone asks at once after a fault, and `fetch` would make this process the bottleneck.
  const fetchHistory = async (id, query) => {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await request(`${address()}/threads/${id}/messages`, { query, headers });
    const body = await reply.body.json();
    if (reply.statusCode === 200) return body;
    tally(body.code);
    throw Object.assign(new Error(body.message), { status: reply.statusCode });
  };
  const openChat = ({ id }) => {
    let held = [];
    const transcript = createTranscript({
      read: () => held,
      write: (messages) => (held = messages),
      fetchPage: (query) => fetchHistory(id, query),
    });
    const query = { queryKey: [id], queryFn: transcript.catchUp, initialData: [] };
    new QueryObserver(queries, query).subscribe(() => {});
    return [id, transcript];
  };
  const transcripts = new Map(threads.map(openChat));

  const receive = (message) => {
    const transcript = transcripts.get(message.threadId);
    transcript.add([message]);
    if (hasGap(transcript.read())) queries.invalidateQueries({ queryKey: [message.threadId] });
  };
  socket.on('message:new', receive).on('resync', () => tally('resync'));
  for (const event of ['connect', 'resync']) socket.on(event, () => queries.invalidateQueries());

  const emitWithAck = socket.emitWithAck.bind(socket);
  socket.emitWithAck = async (...event) => {
    const ack = await emitWithAck(...event);
    if (ack.error) tally(ack.error.code);
    return ack;
  };
  const outbox = outboxIn(createStore(() => ({ entries: [] })));
  const stopSending = keepSending({
    outbox,
    socket,
    onSent: (message) => {
      receive({ ...message, senderId: person.id });
      onSent(message);
    },
  });

  return {
    http,
    outbox,
    messagesIn: (thread) => transcripts.get(thread.id).read(),
    isAtRest: () => socket.connected && queries.isFetching() === 0,

    /** Goes back to its own node, so that the two share the load again. */
    returnHome: () => socket.io.uri !== address() && socket.io.engine.close(),

    close: () => {
      stopSending();
      clearTimeout(retry);
      socket.disconnect();
      queries.clear();
    },
  };
};
