import { ok } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { test } from './support/fixtures.js';
import { rooms } from './support/journeys.js';
import { checkScreen } from './support/screens.js';
import { addPhotos, choose, fill, pickArea, see, seeNo, tap } from './support/steps.js';

test('a member looks for a flatmate, and a seeker with the same habits finds her', async ({
  server,
  openApp,
}) => {
  await postListing(server, await server.verified('Rohan Kale'), {
    kind: 'flatmate',
    type: 'room',
    genderPref: 'male',
    rent: 9000,
  });
  const sneha = await openApp(await server.verified('Sneha Patil'), '/sell');
  await tap(sneha, /^Find a flatmate/);
  await addPhotos(sneha, 'Add photo', rooms(1));
  await pickArea(sneha, /^Locality/, 'Kharadi');
  await fill(sneha, { 'Monthly rent': '12k', Deposit: '25,000' });
  for (const answer of ['Fully furnished', 'Women', 'Vegetarian', 'Night owl'])
    await choose(sneha, answer);
  await checkScreen(sneha, 'new-flatmate');
  await tap(sneha, 'Submit');
  await see(sneha, 'People nearby can find it');

  const seeker = await server.signUp('Asha Rao');
  await ok(seeker.patch('/me', { habits: { food: 'veg', hours: 'early' } }));
  const asha = await openApp(seeker);
  await tap(asha, /^Flatmates/);
  await see(asha, '₹9,000');
  await tap(asha, 'Filters');
  await choose(asha, 'Women');
  await tap(asha, 'Show results');
  await see(asha, 'Like you: vegetarian');
  await seeNo(asha, '₹9,000');
  await checkScreen(asha, 'flatmates');
  await tap(asha, /Room in Kharadi/, 'link');
  await see(asha, '1 of 2 match yours.');
  await checkScreen(asha, 'flatmate');
  await tap(asha, 'Chat');
  await fill(asha, { Message: 'Is the room still free?' });
  await tap(asha, 'Send');

  await tap(sneha, 'Back');
  await tap(sneha, 'Chats, 1 unread', 'tab');
  await see(sneha, 'Is the room still free?');
});
