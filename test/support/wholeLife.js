import { randomUUID } from 'node:crypto';
import { CODE_RESEND_GAP } from '../../rules/accounts.js';
import { TERMS } from './agreements.js';
import { openThread, say } from './chat.js';
import { ok } from './client.js';
import { confirmFraud, fileFraudReport } from './fraud.js';
import { postItem } from './items.js';
import { KHARADI, postListing } from './listings.js';
import { emptyCell, fileReport, writePost } from './neighbourhood.js';
import { codeScreenshot } from './shield.js';
import { addProperty, fileRequest, invite, moveIn, setStatus } from './tenancy.js';
import { roomPicture, showing } from './vetting.js';

export const NAME = 'Zubin Quorawala';
/** In everything that the person writes which must go with them. */
export const MARK = 'xylomarker';
/** In what other people write that is none of the person's business. */
export const OTHERS_SECRET = 'vexsecret';
export const LASTING_MESSAGE = 'Is the flat still free?';

const marked = (text) => `${text} ${MARK}`;

// As the app does, so that every reply is also kept for a repeat.
const withKeys = (person) => ({
  ...person,
  post: (path, body) => person.post(path, body, { 'idempotency-key': randomUUID() }),
});

const flag = (person, targetType, { id }, words) =>
  ok(person.post('/flags', { targetType, targetId: id, reason: `Spam\n${words}` }));

const publish = async ({ server, person, other, othersListing }) => {
  await ok(other.post('/me/searches', { kind: 'rental' }));
  const listing = await postListing(server, person, {
    ...(await showing(person, roomPicture(NAME))),
    description: marked('Bright flat.'),
    address: marked('Flat 9, Palm Court, Kharadi'),
  });
  await ok(person.patch(`/listings/${listing.id}`, { rent: 26000 }));
  const item = await postItem(server, person, { title: marked('Fridge') });
  await ok(other.put(`/me/saved/${listing.id}`));
  await ok(person.put(`/me/saved/${othersListing.id}`));

  server.ai.mode = 'flag';
  const waitingListing = await postListing(server, person);
  const waitingItem = await postItem(server, person);
  server.ai.mode = 'pass';
  const waitingKyc = await server.submitKyc(person);
  const documents = { documentPaths: [await person.upload('kyc')], consent: true };
  const waitingCheck = await ok(person.post(`/listings/${listing.id}/property-check`, documents));
  return { listing, item, waitingListing, waitingItem, waitingKyc, waitingCheck };
};

const chat = async ({ person, other, othersListing }, { listing }) => {
  const [mine, theirs] = [await person.connect(), await other.connect()];
  const threads = [await openThread(person, othersListing), await openThread(other, listing)];
  const paymentCode = await codeScreenshot(`upi://pay?pa=${MARK}@okaxis`);
  for (const thread of threads) {
    await say(mine, thread, LASTING_MESSAGE);
    await say(mine, thread, { imageUrl: await person.upload('chat', paymentCode) });
    await say(theirs, thread, { imageUrl: await other.upload('chat') });
  }
  theirs.disconnect();
};

const joinIn = async ({ server, person, other, areaKey, othersPost }) => {
  const images = [await person.upload()];
  const post = await writePost(person, areaKey, {
    text: marked('No water.'),
    tags: [MARK],
    images,
  });
  const comment = await ok(person.post(`/posts/${othersPost.id}/comments`, { text: MARK }));
  await ok(person.put(`/posts/${othersPost.id}/like`));
  await ok(other.put(`/posts/${post.id}/like`));
  await flag(
    person,
    'comment',
    await ok(other.post(`/posts/${post.id}/comments`, { text: 'Again?' })),
    MARK,
  );
  await ok(fileReport(person, areaKey, { photo: await person.upload() }));

  await flag(person, 'post', othersPost, MARK);
  for (const [targetType, target] of Object.entries({ post, user: person })) {
    await flag(other, targetType, target, `${NAME} is rude ${OTHERS_SECRET}`);
    await ok(server.decide(target.id, 'approve', { note: `${NAME} is fine ${OTHERS_SECRET}` }));
  }
  return { post, comment };
};

const reportFraud = async ({ server, person, other }) => {
  const description = marked('He took a token advance from me and vanished.');
  await confirmFraud(server, { by: person, phone: '+919000011111', description });
  const waitingReport = await fileFraudReport(person, { phone: '+919000022222', description });
  const dismissedReport = await fileFraudReport(person, { phone: '+919000033333', description });
  await ok(server.decide(dismissedReport.id, 'reject', { note: `Not enough, ${NAME}.` }));
  await fileFraudReport(other, { phone: '+919000011111' });

  const entry = await confirmFraud(server, { by: other, phone: '+919000044444' });
  const evidence = [await person.upload('evidence')];
  const dispute = await ok(
    person.post('/fraud-disputes', { entryId: entry.id, reason: MARK, evidence }),
  );
  return { waitingReport, dismissedReport, dispute };
};

const meetCheat = async ({ server }, { item }) => {
  const cheat = await server.signUp('Vikram Sethi');
  await say(await cheat.connect(), await openThread(cheat, item, 'item'), 'Is it still there?');
  await confirmFraud(server, { phone: cheat.phone });
  await ok(server.decide(cheat.id, 'reject', { note: 'You are in the fraud register.' }));
};

const useTools = async ({ person }) => {
  await ok(person.post('/ai/estimate', { ...KHARADI, type: '2BHK', furnishing: 'semi' }));
  const draft = await ok(person.post('/ai/agreement', { ...TERMS, licensorName: NAME }));
  return { agreement: await ok(person.post('/agreements', draft)) };
};

const rentAndLet = async ({ server, person, other }) => {
  const property = await addProperty(person);
  await moveIn(person, property, other);
  await ok(invite(person, property, server.newPhone()));
  const photos = [await other.upload('maintenance')];
  await ok(
    setStatus(person, await ok(fileRequest(other, property, { photos })), 'acknowledged', MARK),
  );

  const [home, second] = [await addProperty(other), await addProperty(other)];
  await moveIn(other, home, person);
  const declined = await ok(invite(other, second, person.phone));
  await ok(person.post(`/me/invites/${declined.id}/decline`));
  await ok(invite(other, second, person.phone));
  const details = {
    description: marked('It leaks.'),
    photos: [await person.upload('maintenance')],
  };
  const request = await ok(fileRequest(person, home, details));
  const emergency = await ok(fileRequest(person, home, { ...details, urgency: 'emergency' }));
  await server.parts.handedIn.tasks.sendMaintenanceBatches();
  return { property, request, emergency };
};

const moderateAndBlock = async ({ server, person }) => {
  const stranger = await server.signUp('Dev Patil');
  const { id } = await server.openCaseOn((await server.submitKyc(stranger)).id);
  await ok(person.put(`/moderation/cases/${id}/claim`));
  await ok(person.post(`/moderation/cases/${id}/decision`, { decision: 'approve' }));
  await ok(person.put(`/me/blocks/${stranger.id}`));
};

const CHAPTERS = [
  publish,
  joinIn,
  reportFraud,
  meetCheat,
  useTools,
  rentAndLet,
  moderateAndBlock,
  chat,
];

/** One `person` uses every feature, with one `other`. Their `records` are those that go with them. */
export const liveWholeLife = async (server) => {
  const person = withKeys(await server.newModerator(NAME));
  await ok(person.patch('/me', { avatarUrl: await person.upload(), habits: { food: 'veg' } }));
  const kyc = await server.submitKyc(person, { withPropertyDoc: true });
  await ok(server.decide(kyc.id, 'approve'));
  const search = await ok(person.post('/me/searches', { kind: 'rental' }));

  const other = withKeys(await server.landlord('Rajesh Kulkarni'));
  const areaKey = emptyCell();
  const life = {
    server,
    person,
    other,
    areaKey,
    othersListing: await postListing(server, other, { address: `Flat 2, ${OTHERS_SECRET} Court` }),
    othersPost: await writePost(other, areaKey),
  };
  const records = { kyc, search };
  for (const chapter of CHAPTERS) Object.assign(records, await chapter(life, records));
  server.clock.move(CODE_RESEND_GAP);
  await ok(server.nobody.post('/auth/otp/request', { phone: person.phone }));
  await server.jobsDone();
  return { ...life, records };
};
