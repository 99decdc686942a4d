import sharp from 'sharp';
import { drawRoom } from '../../dev/art/index.js';
import { DAY } from '../../rules/time.js';
import { ok } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { expect, test } from './support/fixtures.js';
import { restartOffline } from './support/offline.js';
import { checkScreen } from './support/screens.js';
import { choose, fill, pickArea, see, seeNo, tap } from './support/steps.js';

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

/** A landlord, and `post(changes)` for a live listing of theirs with a photo of that shape. */
const landlordOn = async (server, [width, height] = [640, 480]) => {
  const owner = await server.landlord('Vikram Joshi');
  const room = Buffer.from(drawRoom({ scene: 'living', furnishing: 'full', seed: 7 }));
  const photo = await sharp(room).resize(width, height).jpeg().toBuffer();
  const photos = [await owner.upload('photo', photo)];
  return { owner, post: (changes) => postListing(server, owner, { photos, ...changes }) };
};

test('a seeker sees whether a rent is usual, and compares three', async ({ server, openApp }) => {
  const { owner, post } = await landlordOn(server, [360, 640]);
  const asha = await server.signUp('Asha Rao');
  const bait = await post({ rent: 9000, deposit: 500000 });
  const page = await openApp(asha, `/listing/${bait.id}`, SMALL_PHONE);
  await see(page, 'Too few homes like this');
  await seeNo(page, 'usual range');

  await test.step('a tall photo is shown whole', async () => {
    const photo = page.getByRole('button', { name: 'Open photo 1' }).locator('img').last();
    await expect(photo).toHaveCSS('object-fit', 'contain');
  });

  await post({ rent: 24000 });
  const spare = await post({ rent: 29000 });
  const usual = await post({ rent: 26000, sqft: 950, areaName: 'वडगाव शेरी, पुणे' });
  const dear = await post({
    rent: 125000,
    deposit: 1500000,
    furnishing: 'none',
    amenities: ['Lift', 'Gym'],
    areaName: 'Kharadi Knowledge Park, Pune',
  });
  for (const { id } of [spare, bait, usual, dear]) await ok(asha.put(`/me/saved/${id}`));
  await page.reload();
  await see(page, 'Scams use low rents as bait');
  await checkScreen(page, 'rent-caution');
  await page
    .getByRole('img', { name: 'This home ₹9,000, Low ₹24,000, Median ₹26,000, High ₹29,000' })
    .scrollIntoViewIfNeeded();
  await checkScreen(page, 'rent-range');

  await page.goto(`${server.url}/saved`);
  const tick = ({ rent }) =>
    page
      .getByRole('link', { name: `₹${rent.toLocaleString('en-IN')}` })
      .locator('../..')
      .getByRole('checkbox')
      .click();
  for (const listing of [dear, usual, bait]) await tick(listing);
  await checkScreen(page, 'compare-choose');
  await tick(spare);
  await see(page, 'You can compare 3 at a time');
  await tap(page, 'Compare 3 listings');
  const row = (name) => page.getByRole('group', { name, exact: true });
  await expect(row('Total to move in')).toContainText('₹16,25,000₹1,01,000Lowest₹5,09,000');
  await page.reload();
  await expect(row('Against nearby rents')).toContainText(/Above.*Within.*Far below/);
  await expect(row('Gym')).toContainText('YesNot listedNot listed');
  await checkScreen(page, 'compare');
  await row('Gym').scrollIntoViewIfNeeded();
  await checkScreen(page, 'compare-end');

  await ok(owner.post(`/listings/${dear.id}/pause`));
  await page.reload();
  await see(page, 'A listing that you chose is no longer available.');
  await expect(row('Monthly rent')).toHaveText('Monthly rent₹26,000₹9,000Lowest');
});

test('a saved search alerts, runs again and is deleted', async ({ server, openApp }) => {
  const { post } = await landlordOn(server);
  const page = await openApp(await server.signUp('Asha Rao'), '/', SMALL_PHONE);
  await pickArea(page, /^Where do you want/, 'Kharadi');
  await tap(page, 'Filters');
  await choose(page, '2 BHK');
  await fill(page, { 'Highest rent': '30k' });
  await tap(page, 'Show results');
  await expect(page.getByRole('button', { name: 'Alert me' })).toBeInViewport({ ratio: 1 });
  await tap(page, 'Alert me');
  await see(page, 'Alert on');
  await checkScreen(page, 'alert-on');

  await post({ rent: 31000 });
  await post({ rent: 28000 });
  await tap(page, 'Profile', 'tab');
  await tap(page, 'Saved searches');
  await see(page, '2 BHK · Up to ₹30,000 · Within 3 km');
  await checkScreen(page, 'searches');
  await tap(page, /Rentals near Kharadi, Pune/, 'link');
  await see(page, /^₹28,000$/);
  await seeNo(page, '₹31,000');
  await checkScreen(page, 'search-matches');
  await tap(page, 'Back');
  await tap(page, /^Delete Rentals/);
  await tap(page, 'Delete search');
  await see(page, 'No saved searches');
  await checkScreen(page, 'searches-empty');

  await tap(page, 'Back');
  await tap(page, /^Notifications/);
  await tap(page, /New match: 2 BHK in Kharadi. ₹28,000/, 'link');
  await see(page, 'Total to move in');
});

test('an owner says that one place is still free and another is not', async ({
  server,
  openApp,
}) => {
  const { owner, post } = await landlordOn(server);
  await post({ type: '1BHK' });
  await post({ type: '2BHK' });
  await server.advance(30 * DAY);
  const page = await openApp(owner, '/my-listings', SMALL_PHONE);
  const yes = page.getByRole('button', { name: 'Yes, still free' });
  await expect(yes).toHaveCount(2);
  await checkScreen(page, 'still-free-list');
  await yes.first().click();
  await expect(yes).toHaveCount(1);

  await tap(page, /1 BHK/, 'link');
  await see(page, 'Total to move in');
  await checkScreen(page, 'still-free');
  await tap(page, 'No, pause it');
  await see(page, 'Nobody can find it until you resume.');
  await server.advance(8 * DAY);
  const { items } = await ok(owner.get('/me/listings'));
  expect(items.map(({ status }) => status)).toEqual(['active', 'paused']);
});

test('a cold start with no network shows what was seen, and posts nothing', async ({
  server,
  openApp,
}) => {
  await (await landlordOn(server)).post();
  const page = await openApp(await server.signUp('Asha Rao'), '/search');
  await tap(page, /2 BHK in Kharadi/, 'link');
  await see(page, 'Too few homes like this');
  await tap(page, 'Back');
  await expect(page).toHaveURL(/\/search/);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('fairRent'));

  await page.context().setOffline(true);
  await restartOffline(page);
  await see(page, /^Offline$/);
  await tap(page, /2 BHK in Kharadi/, 'link');
  await see(page, 'Bright flat near the IT park.');
  await see(page, /^Offline$/);
  await checkScreen(page, 'listing-offline');

  await tap(page, 'Back');
  await tap(page, /Post/, 'tab');
  await tap(page, /^Rent out a home/);
  await see(page, 'You can send this once you are back online.');
  await expect(page.getByRole('button').last()).toBeDisabled();
});
