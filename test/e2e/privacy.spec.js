import { readFile } from 'node:fs/promises';
import { MINUTE } from '../../rules/time.js';
import { newEnquiry, say } from '../support/chat.js';
import { ok, refused } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { fill, see, seeNo, tap } from './support/steps.js';

const downloadData = async (page) => {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, /^Download my data/)]);
  return JSON.parse(await readFile(await file.path(), 'utf8'));
};

test('someone downloads their data and deletes their account', async ({ server, openApp }) => {
  const owner = await server.landlord('Rajesh Kulkarni');
  const listing = await postListing(server, owner);
  const { seeker, thread, socket } = await newEnquiry(server, listing, 'अदिती देशमुख');
  await say(socket, thread, 'Is it still free?');
  const owners = await openApp(owner, `/chat/${thread.id}`);
  await see(owners, 'अदिती');

  const page = await openApp(seeker, '/profile');
  await tap(page, 'Privacy and your data');
  await see(page, 'grievance@pakka.example');
  await checkScreen(page, 'privacy');
  await tap(page, 'Privacy notice');
  await see(page, 'We store no ID number.');
  await checkScreen(page, 'privacy-notice');
  await tap(page, 'Close');
  expect(await downloadData(page)).toMatchObject({
    profile: { name: 'अदिती देशमुख' },
    messages: [{ text: 'Is it still free?' }],
  });

  await tap(page, 'Back');
  await tap(page, 'Delete my account');
  await see(page, 'What stays, tied to nobody');
  await checkScreen(page, 'delete-account');
  await tap(page, 'Delete my account');
  await tap(page, 'Cancel');
  await ok(seeker.get('/me'));

  await tap(page, 'Delete my account');
  await tap(page, 'Yes, delete it');
  await see(page, 'Your account is deleted');
  await see(page, 'Sign in or join');
  await expect(page).toHaveURL(`${server.url}/`);
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(stored).not.toContain(seeker.id);

  await see(owners, 'Deleted user');
  await see(owners, 'Is it still free?');
  await seeNo(owners, 'अदिती');
  await checkScreen(owners, 'chat-deleted-user');
});

test('a suspended person deletes their account by the link', async ({ server, openApp }) => {
  const person = await server.signUp('Dev Patil');
  const reason = 'You asked for a token before a visit.';
  await ok((await server.moderator()).post(`/moderation/people/${person.id}/suspend`, { reason }));
  server.clock.move(MINUTE);

  const page = await openApp(null, '/delete-account');
  await see(page, 'Sign in to delete your account');
  await fill(page, { 'Mobile number': person.phone });
  await tap(page, 'Get code');
  await see(page, 'Enter the code');
  await fill(page, { '6-digit code': server.sms.lastCodeFor(person.phone) });
  await tap(page, 'Sign in');
  await see(page, 'Joining again clears none of these.');
  await checkScreen(page, 'delete-suspended');

  await tap(page, 'Keep my account');
  await see(page, 'grievance@pakka.example');
  await checkScreen(page, 'suspended');
  expect((await downloadData(page)).profile.suspensionReason).toBe(reason);
  await tap(page, /^Delete my account/);
  await tap(page, 'Delete my account');
  await tap(page, 'Yes, delete it');
  await see(page, 'Sign in or join');
  await refused(person.get('/me'), 401);
});
