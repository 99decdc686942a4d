import sharp from 'sharp';
import { CODE_RESEND_GAP } from '../../rules/accounts.js';
import { openThread, say, textsOf, wholeHistory } from '../support/chat.js';
import { ok } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { expect, test } from './support/fixtures.js';
import { rooms, signIn } from './support/journeys.js';
import { restartOffline } from './support/offline.js';
import { checkScreen } from './support/screens.js';
import { addPhotos, choose, field, see, seeNo, shown, tap } from './support/steps.js';

const castOn = async (server) => {
  const owner = await server.landlord('Rajesh Kulkarni');
  const photo = await sharp(Buffer.from(rooms(1)[0]))
    .jpeg()
    .toBuffer();
  const flat = await postListing(server, owner, { photos: [await owner.upload('photo', photo)] });
  return { owner, flat, seeker: await server.signUp('Asha Rao') };
};

const write = async (page, text) => {
  await field(page, 'Message').fill(text);
  await tap(page, 'Send');
};

const bubbles = (page) => page.getByRole('group', { name: /^Message from/ });
const marks = (page, name) => page.getByRole('img', { name, exact: true });

test('acceptance 9: two people chat, and the one who is then blocked cannot send', async ({
  server,
  openApp,
}) => {
  const { owner, flat, seeker } = await castOn(server);
  const [rajesh, asha] = await Promise.all([
    openApp(owner, '/chats'),
    openApp(seeker, `/listing/${flat.id}`),
  ]);
  await see(rajesh, 'No chats yet');
  await tap(asha, 'Chat');
  await see(asha, 'Say hello to Rajesh');
  await checkScreen(asha, 'chat-new');
  await tap(asha, 'Is this still available?');
  await write(asha, 'मुझे 98765 43210 पर call कीजिए');
  await expect(marks(asha, 'Sent')).toHaveCount(2);

  await expect(rajesh.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();
  await checkScreen(rajesh, 'chats');
  await tap(rajesh, /^Asha, 2 BHK in Kharadi, 2 unread/);
  await expect(marks(asha, 'Read')).toHaveCount(2);
  for (const page of [asha, rajesh]) await see(page, 'This message has a phone number');

  await addPhotos(rajesh, 'Add a photo', rooms(1));
  await expect(bubbles(asha).locator('img')).toHaveAttribute('src', /^data:image/);
  await checkScreen(asha, 'chat');

  await tap(rajesh, 'Block or report');
  await checkScreen(rajesh, 'chat-menu');
  await tap(rajesh, /^Report/);
  await choose(rajesh, 'Spam');
  await tap(rajesh, 'Send report');
  await seeNo(rajesh, 'Send report');
  const thread = await openThread(seeker, flat);
  expect(await server.openCaseOn(thread.id)).toMatchObject({ subjectId: seeker.id });

  await tap(rajesh, 'Block or report');
  await tap(rajesh, /^Block ?Stop/);
  await tap(rajesh, 'Block');
  await see(asha, 'You can no longer send messages to this person.');
  await asha.reload();
  await see(asha, 'Is this still available?');
  await see(asha, 'You can no longer send messages to this person.');
  await expect(field(asha, 'Message')).toHaveCount(0);
  await checkScreen(rajesh, 'chat-blocked');

  await tap(rajesh, 'Back');
  await expect(rajesh.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await tap(rajesh, 'Profile', 'tab');
  await tap(rajesh, /^Blocked/);
  await see(rajesh, 'Asha');
  await checkScreen(rajesh, 'blocked-people');
  await tap(rajesh, 'Unblock Asha');
  await see(rajesh, 'You have blocked nobody');
  await expect(field(asha, 'Message')).toBeVisible();
});

test('acceptance 10: a message written in airplane mode is queued, outlives a restart, and is delivered', async ({
  server,
  openApp,
}) => {
  const { owner, flat, seeker } = await castOn(server);
  const thread = await openThread(seeker, flat);
  const [rajesh, asha] = await Promise.all(
    [owner, seeker].map((person) => openApp(person, `/chat/${thread.id}`)),
  );
  const setOffline = async (isOffline) => {
    await asha.context().setOffline(isOffline);
    await (isOffline ? see : seeNo)(asha, /^Offline$/);
  };
  await write(rajesh, 'When can you come?');
  await see(asha, 'When can you come?');

  await setOffline(true);
  await write(asha, 'On Sunday');
  await expect(marks(asha, 'Queued')).toHaveCount(1);
  await setOffline(false);
  await see(rajesh, 'On Sunday');
  await expect(marks(asha, 'Read')).toHaveCount(1);

  await setOffline(true);
  await write(asha, 'At eleven');
  await write(asha, 'With my sister');
  await field(asha, 'Message').fill('Half a thou');
  await tap(asha, 'Add a photo');
  await see(asha, /photos can't be sent/);
  await write(rajesh, 'Bring an ID');
  await asha.waitForFunction(() => JSON.stringify(localStorage).includes('On Sunday'));
  await restartOffline(asha);
  await see(asha, 'When can you come?');
  await expect(marks(asha, 'Queued')).toHaveCount(2);
  await expect(field(asha, 'Message')).toHaveValue('Half a thou');
  await checkScreen(asha, 'chat-offline');

  await asha.unrouteAll();
  await setOffline(false);
  await see(asha, 'Bring an ID');
  await expect(marks(asha, 'Read')).toHaveCount(3);
  for (const page of [asha, rajesh]) await expect(bubbles(page)).toHaveCount(5);
  expect(textsOf(await wholeHistory(owner, thread, 2))).toEqual([
    'Bring an ID',
    'At eleven',
    'With my sister',
  ]);

  await test.step('one that is refused says why, and can be discarded or retried', async () => {
    await setOffline(true);
    for (const text of ['Never mind', 'Sorry']) await write(asha, text);
    await ok(owner.put(`/me/blocks/${seeker.id}`));
    await setOffline(false);
    await expect(marks(asha, 'Failed')).toHaveCount(2);
    await checkScreen(asha, 'chat-failed');
    const unwanted = bubbles(asha).filter({ hasText: 'Never mind' });
    await expect(unwanted).toContainText('You can no longer send');
    await tap(unwanted, 'Discard');
    await tap(asha.getByRole('dialog'), 'Discard');
    await ok(owner.delete(`/me/blocks/${seeker.id}`));
    await tap(asha, 'Retry');
    await see(rajesh, 'Sorry');
    expect(textsOf(await wholeHistory(owner, thread, 5))).toEqual(['Sorry']);
  });
});

test('what one person queued neither shows nor sends once another signs in', async ({
  server,
  openApp,
}) => {
  const { owner, flat, seeker } = await castOn(server);
  const thread = await openThread(seeker, flat);
  const page = await openApp(seeker, `/chat/${thread.id}`);
  await see(page, 'Say hello to Rajesh');
  await page.context().setOffline(true);
  await write(page, 'My secret');
  await expect(marks(page, 'Queued')).toHaveCount(1);
  await tap(page, 'Back');
  await tap(page, 'Profile', 'tab');
  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');
  await expect(field(page, 'Mobile number')).toBeVisible();

  await page.context().setOffline(false);
  server.clock.move(CODE_RESEND_GAP);
  await signIn(page, owner.phone, server.sms.lastCodeFor);
  await say(await seeker.connect(), thread, 'From my other phone');
  await tap(page, /^Chats/, 'tab');
  await tap(page, /^Asha/);
  await write(page, 'Hello');
  await expect(marks(page, 'Sent')).toHaveCount(1);
  await expect(bubbles(page)).toHaveCount(2);
  expect(textsOf(await wholeHistory(owner, thread))).toEqual(['From my other phone', 'Hello']);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('My secret');
});

test('a long chat pages back with few rows mounted, and catches up when told to', async ({
  server,
  openApp,
}) => {
  const { owner, flat, seeker } = await castOn(server);
  const thread = await openThread(seeker, flat);
  const socket = await owner.connect();
  const sayNumbers = (from, to) =>
    Promise.all(
      Array.from({ length: to - from + 1 }, (_, n) => say(socket, thread, `No. ${from + n}.`)),
    );
  await sayNumbers(1, 160);

  const page = await openApp(seeker, `/chat/${thread.id}`);
  await expect(shown(page, 'No. 160.')).toBeInViewport();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -5000);
  // An earlier page goes in above without moving what is being read.
  await see(page, 'No. 110.');
  await expect(shown(page, 'No. 112.')).toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    expect(await shown(page, 'No. 1.').count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect(await bubbles(page).count()).toBeLessThan(70);
  await tap(page, 'Go to the latest message');
  await expect(shown(page, 'No. 160.')).toBeInViewport();

  // The app stays connected but hears nothing, as when its node has lost the others.
  const { io } = server.parts.live;
  io.local.socketsLeave(`user:${seeker.id}`);
  await sayNumbers(161, 220);
  io.local.emit('resync');
  await expect(shown(page, 'No. 220.')).toBeInViewport();
  await expect.poll(() => ok(seeker.get('/threads/unread'))).toEqual({ total: 0 });
});
