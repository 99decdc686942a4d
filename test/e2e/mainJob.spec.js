import { setUpProduction } from '../support/production.js';
import { test as base, expect } from './support/fixtures.js';
import { fillRental, sendLandlordPapers, setUpProfile, signIn } from './support/journeys.js';
import { checkScreen } from './support/screens.js';
import { fill, pickArea, see, tap } from './support/steps.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const production = await setUpProduction();
    await use({ ...production, ...(await production.startNode()) });
    await production.stop();
  },
});

test('on the production entry, a landlord is verified and lists a flat, and a seeker finds it and writes', async ({
  server,
  openApp,
}) => {
  const join = async (phone, name) => {
    const page = await openApp(null);
    await signIn(page, phone, server.gateways.sms.lastCodeFor);
    await setUpProfile(page, name);
    return page;
  };
  const moderator = await join('+919822000001', 'Meera Nair');
  await server.run(['server/src/moderators.js', 'add', '9822000001']);

  const landlord = await join('+919822000002', 'Vikram Joshi');
  await tap(landlord, 'Sell/Post', 'tab');
  await tap(landlord, /^Rent out a home/);
  await fillRental(landlord);
  await tap(landlord, 'Submit');
  await sendLandlordPapers(landlord, 'Vikram Joshi');
  await checkScreen(landlord, 'kyc-pending');

  // A running node learns of a new moderator within a few seconds.
  await expect(async () => {
    await moderator.goto(`${server.url}/desk`);
    await moderator.getByRole('button', { name: /Vikram Joshi/ }).click({ timeout: 5000 });
  }).toPass();
  await tap(moderator, /^Approve/);

  await see(landlord, 'Your listing is ready');
  await checkScreen(landlord, 'kyc-approved');
  await tap(landlord, 'Publish');
  await tap(landlord, 'My listings');
  await see(landlord, /^Live$/);
  await tap(landlord, 'Back');
  await tap(landlord, 'Back');
  await tap(landlord, 'Chats', 'tab');

  const seeker = await join('+919822000003', 'Asha Rao');
  await pickArea(seeker, /^Where do you want/, 'khar', 'Kharadi');
  await tap(seeker, /Flat in Kharadi/, 'link');
  await tap(seeker, 'Chat');
  await fill(seeker, { Message: 'Can I see it on Saturday?' });
  await tap(seeker, 'Send');

  await see(landlord, 'Can I see it on Saturday?');
  expect(server.gateways.push.pushes.map(({ title }) => title)).toContain(
    'You are a verified landlord',
  );
});
