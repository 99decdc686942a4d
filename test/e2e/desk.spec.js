import { drawAd } from '../../dev/art/index.js';
import { newEnquiry, say } from '../support/chat.js';
import { ok, refused } from '../support/client.js';
import { confirmFraud, fileFraudReport, searchFraud } from '../support/fraud.js';
import { postItem } from '../support/items.js';
import { postListing } from '../support/listings.js';
import { emptyCell, fileReport, flagTogether, writePost } from '../support/neighbourhood.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { addPhotos, choose, fill, see, tap } from './support/steps.js';

const LAPTOP = { viewport: { width: 1440, height: 900 } };

const logOf = async (moderator, query = '') =>
  (await ok(moderator.get(`/moderation/audit?limit=50&${query}`))).items;

/** Waits for the case that shows `text`, ready for the approval that is called `approval`. */
const reach = async (page, text, approval) => {
  const pane = page.getByRole('region', { name: 'Case' });
  await see(pane, text);
  await expect(pane.getByRole('button', { name: approval, exact: true })).toBeEnabled();
};

const press = async (page, ...keys) => {
  for (const key of keys) await page.keyboard.press(key);
};

const fillQueue = async (server) => {
  const [owner, neighbour, applicant] = await Promise.all([
    server.landlord('Lata Desai'),
    server.signUp('Bala Menon'),
    server.signUp('अंजली देशमुख'),
  ]);
  const live = await postListing(server, owner, { description: 'Call my office.' });
  const entry = await confirmFraud(server, { phone: '9800000001' });
  const post = await writePost(owner, emptyCell());
  const comment = await ok(owner.post(`/posts/${post.id}/comments`, { text: 'You fool.' }));
  const report = await ok(fileReport(owner, emptyCell()));
  const { seeker, thread } = await newEnquiry(server, live);
  await say(await owner.connect(), thread, 'Pay me first.');

  await server.submitKyc(applicant);
  server.ai.mode = 'flag';
  const listing = await postListing(server, owner);
  await postItem(server, owner);
  await flagTogether([neighbour, seeker, applicant], 'comment', comment);
  await flagTogether([neighbour], 'post', post);
  await flagTogether([neighbour], 'safety_report', report);
  await flagTogether([seeker], 'thread', thread);
  await flagTogether([neighbour], 'listing', live);
  await flagTogether([neighbour], 'user', owner);
  await fileFraudReport(neighbour, { upiId: 'quickrent@okaxis' });
  await ok(owner.post('/fraud-disputes', { entryId: entry.id, reason: 'He paid it back.' }));
  return { owner, applicant, listing };
};

test('a moderator clears one case of each kind by keyboard', async ({ server, openApp }) => {
  const { owner, applicant, listing } = await fillQueue(server);
  const moderator = await server.moderator();
  const loggedBefore = (await logOf(moderator)).length;
  const page = await openApp(moderator, '/desk', LAPTOP);

  await see(page, 'All · 11');
  await reach(page, 'Selfie', 'Approve');
  await checkScreen(page, 'desk');
  await page.keyboard.down('a');

  await reach(page, 'Bright flat near the IT park.', 'Approve');
  await see(page, 'It may ask for money before a visit.');
  // The key is still held, and repeats.
  await page.keyboard.down('a');
  await page.keyboard.up('a');
  await press(page, 'r', '0', 'Enter');
  await see(page, 'Give a reason');
  await checkScreen(page, 'desk-reasons');
  await press(page, 'Escape', 'r', '0');
  await page.keyboard.type('Add 1 real photo, and an area.');
  await press(page, 'Enter');

  for (const [text, approval, ...keys] of [
    ['Samsung 253 L fridge', 'Approve', 'a'],
    ['3 people', 'Keep', 'r', '2', 'Enter'],
    ['No water on Thursday', 'Keep', 'n'],
    ['A phone was snatched', 'Keep', 'a'],
    ['Pay me first.', 'No action', 'r', '1', 'Enter'],
    ['Call my office.', 'Keep', 'r', '2', 'Enter'],
    ['Reported person', 'No action', 'a'],
    ['quickrent@okaxis', 'Confirm', 'a', '1', 'Enter'],
    ['He paid it back.', 'Keep entry', 'r', '2', 'Enter'],
    ['No water on Thursday', 'Keep', 'a'],
  ]) {
    await reach(page, text, approval);
    if (/Pay me|paid it/.test(text)) await checkScreen(page, `desk-${approval}`);
    await press(page, ...keys);
  }
  await see(page, 'Nothing is waiting');

  const logged = (await logOf(moderator)).reverse().slice(loggedBefore);
  expect(logged.map(({ action, targetType }) => `${action} ${targetType}`)).toEqual([
    'view_document media',
    'view_document media',
    'approve kyc',
    'reject listing',
    'approve item',
    'reject comment',
    'approve safety_report',
    'reject thread',
    'reject listing',
    'approve user',
    'approve fraud_report',
    'reject fraud_dispute',
    'approve post',
  ]);
  expect((await ok(applicant.get('/me'))).kycStatus).toBe('approved');
  expect((await ok(owner.get(`/listings/${listing.id}`))).rejectReason).toBe(
    'Add 1 real photo, and an area.',
  );
  expect((await ok(searchFraud(owner, 'quickrent@okaxis'))).items[0].summaries).toEqual([
    'Took a token amount for a home, then stopped replying.',
  ]);
  expect((await ok(searchFraud(owner, '9800000001'))).items).toEqual([]);
});

test('a moderator is steered past a colleague, and moves on when beaten to a case', async ({
  server,
  openApp,
}) => {
  for (const name of ['Asha Rao', 'Bala Menon', 'Chitra Sen', 'Dev Patil']) {
    await server.submitKyc(await server.signUp(name));
  }
  const meera = await server.moderator();
  const { items } = await ok(meera.get('/moderation/cases'));
  await ok(meera.post('/moderation/cases/next', {}));
  const page = await openApp(await server.newModerator('Kiran Rao'), '/desk', LAPTOP);

  await see(page, 'Meera Nair has this open');
  await reach(page, 'Bala Menon', 'Approve');
  await ok(server.decide(items[1].targetId, 'reject', { note: 'The ID is blurred.' }));
  await press(page, 'a');
  await see(page, 'Meera Nair has already decided this case.');
  await reach(page, 'Chitra Sen', 'Approve');

  const views = await logOf(meera, 'action=view_document');
  expect(views.map(({ subjectName }) => subjectName)).toEqual([
    'Chitra Sen',
    'Chitra Sen',
    'Bala Menon',
    'Bala Menon',
  ]);

  const { details } = await ok(meera.get(`/moderation/cases/${items[3].id}`));
  await page.route(server.url + details.selfiePath, (route) => route.fulfill({ status: 429 }), {
    times: 1,
  });
  await press(page, 'n');
  await see(page, "Couldn't load this");
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await tap(page, 'Retry');
  await reach(page, 'Dev Patil', 'Approve');
  const id = page.getByRole('img', { name: 'ID', exact: true });
  const { width } = await id.boundingBox();
  await tap(page, 'Zoom in: ID');
  await expect.poll(async () => (await id.boundingBox()).width).toBeGreaterThan(1.2 * width);
  await tap(page, 'Their audit log');
  await see(page, 'Document viewed · Dev Patil');
  await tap(page, 'Queue', 'tab');
  await reach(page, 'Dev Patil', 'Approve');
});

test('on a phone, a moderator suspends, restores, runs an ad and reads the log', async ({
  server,
  openApp,
}) => {
  const asha = await server.signUp('Asha Rao', { phone: '+919800000001' });
  const page = await openApp(await server.moderator(), '/desk?section=people');

  await fill(page, { 'Mobile number': '98000 00002' });
  await tap(page, 'Find');
  await see(page, 'No account has this number.');
  await fill(page, { 'Mobile number': '098000-00001' });
  await tap(page, 'Find');
  await tap(page, 'Suspend');
  await choose(page, 'You abused or harassed other people.');
  await checkScreen(page, 'desk-suspend');
  await tap(page, 'Suspend now');
  await see(page, /^Suspended on/);
  await checkScreen(page, 'desk-person');
  await refused(asha.get('/ads'), 403, 'suspended');
  await tap(page, 'Restore');
  await choose(page, /^Your suspension is over/);
  await tap(page, 'Restore now');

  await tap(page, 'Ads', 'tab');
  await tap(page, 'New ad');
  await addPhotos(page, 'Add banner', [drawAd({ index: 0 })]);
  await fill(page, { 'What it says': 'Movers from ₹2,999', Link: 'https://example.com/move' });
  await checkScreen(page, 'desk-ad-form');
  await tap(page, 'Save ad');
  await see(page, 'Turn off');
  await checkScreen(page, 'desk-ads');
  expect((await ok(asha.get('/ads'))).items).toMatchObject([{ title: 'Movers from ₹2,999' }]);
  await tap(page, 'Turn off');
  await see(page, 'Turn on');
  expect((await ok(asha.get('/ads'))).items).toEqual([]);
  await tap(page, 'Delete');
  await tap(page, 'Delete ad');
  await see(page, 'No ads yet');

  await tap(page, 'Audit log', 'tab');
  await see(page, 'Ad deleted');
  await choose(page, 'Suspensions');
  await see(page, 'Suspended · Asha Rao');
  await checkScreen(page, 'desk-audit');
});
