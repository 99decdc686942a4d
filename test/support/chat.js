import { randomUUID } from 'node:crypto';
import { ok } from './client.js';
import { postListing } from './listings.js';

export const openThread = (person, { id }, contextType = 'listing') =>
  ok(person.post('/threads', { contextType, contextId: id }));

/** Gives the ack. `content` is a text, or the fields of the message. */
export const say = (socket, thread, content) =>
  socket.emitWithAck('message:send', {
    threadId: thread.id,
    clientId: randomUUID(),
    ...(typeof content === 'string' ? { text: content } : content),
  });

/** The next `count` events of that name. */
export const hear = (socket, name, count = 1) =>
  new Promise((resolve) => {
    const heard = [];
    socket.on(name, (payload) => heard.push(payload) === count && resolve([...heard]));
  });

/** Every message after `afterSeq`, oldest first, page by page. */
export const wholeHistory = async (person, thread, afterSeq = 0) => {
  const path = `/threads/${thread.id}/messages?limit=50&afterSeq=${afterSeq}`;
  const messages = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(person.get(`${path}&cursor=${cursor}`));
    messages.push(...page.items);
    cursor = page.nextCursor;
  }
  return messages;
};

export const textsOf = (messages) => messages.map(({ text }) => text);

/** A new person who has opened a chat about the listing, with their socket connected. */
export const newEnquiry = async (server, listing, name = 'Asha Rao') => {
  const seeker = await server.signUp(name);
  return { seeker, thread: await openThread(seeker, listing), socket: await seeker.connect() };
};

/** An enquiry about the `flat` of a new `owner`. */
export const newChat = async (server) => {
  const owner = await server.landlord('Rajesh Kulkarni');
  const flat = await postListing(server, owner);
  return { owner, flat, ...(await newEnquiry(server, flat)) };
};
