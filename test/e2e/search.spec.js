import sharp from 'sharp';
import { postListing } from '../support/listings.js';
import { expect, test } from './support/fixtures.js';
import { rooms } from './support/journeys.js';
import { checkScreen, checkSheet } from './support/screens.js';
import { choose, fill, pickArea, see, seeNo, shown, tap } from './support/steps.js';

const roomPhotoOf = async (owner, seed) =>
  owner.upload(
    'photo',
    await sharp(Buffer.from(rooms(1, seed)[0]))
      .jpeg()
      .toBuffer(),
  );

test('a seeker filters, sorts, pages, saves and shares', async ({ server, openApp }) => {
  for (const [name, firstRent] of [
    ['Vikram Joshi', 20000],
    ['Leela Pai', 32000],
  ]) {
    const owner = await server.landlord(name);
    const photos = [await roomPhotoOf(owner, name)];
    const rents = Array.from({ length: 12 }, (_, step) => firstRent + step * 1000);
    await Promise.all(
      rents.map((rent) =>
        postListing(server, owner, {
          rent,
          photos,
          sqft: 950,
          type: rent === 43000 ? '3BHK+' : '2BHK',
        }),
      ),
    );
  }
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(await server.signUp('Asha Rao'), '/', { permissions });
  await pickArea(page, /^Where do you want/, 'khar', 'Kharadi');
  await tap(page, 'Newest first');
  await checkScreen(page, 'sort');
  await tap(page, 'Lowest rent');
  await expect(page.getByRole('link').first()).toContainText('₹20,000');
  await checkScreen(page, 'search');

  await page.mouse.move(190, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(shown(page, '₹43,000')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await tap(page, 'Search', 'tab');
  await expect(shown(page, '₹20,000')).toBeInViewport();
  await tap(page, 'Filters');
  await choose(page, '3+ BHK');
  await fill(page, { 'Lowest rent': '50k', 'Highest rent': '45,000' });
  await tap(page, 'Show results');
  await see(page, 'The maximum must not be below the minimum.');
  await checkScreen(page, 'filters');
  await fill(page, { 'Lowest rent': '44k' });
  await tap(page, 'Show results');
  await see(page, 'Nothing found near Kharadi');
  await tap(page, 'Filters (3)');
  await fill(page, { 'Lowest rent': '' });
  await tap(page, 'Show results');
  await tap(page, /3\+ BHK in Kharadi/, 'link');
  await see(page, 'Leela');
  await checkScreen(page, 'listing');
  await checkSheet(page, 'Open photo 1', 'photo-viewer');
  await checkSheet(page, 'Report this listing', 'report');

  await tap(page, 'Share');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
  const saving = page.waitForResponse(/\/me\/saved\//);
  await tap(page, 'Save');
  await saving;
  await tap(page, 'Back');
  await tap(page, 'Profile', 'tab');
  await tap(page, 'Saved listings');
  await see(page, '₹43,000');
  await checkScreen(page, 'saved');
});

test('the area comes from the location when it is allowed, and is typed when it is not', async ({
  server,
  openApp,
}) => {
  const asha = await server.signUp('Asha Rao');
  const page = await openApp(asha, '/search', {
    geolocation: { latitude: 12.935, longitude: 77.625 },
    permissions: [],
  });
  await tap(page, 'Area: Pune');
  await tap(page, 'Use my location');
  await see(page, 'Type your area instead.');
  await page.context().grantPermissions(['geolocation']);
  await tap(page, 'Use my location');
  await see(page, 'Is this where you are?');
  await checkScreen(page, 'area-picker');
  await tap(page, /^Koramangala/);
  await page.reload();
  await see(page, /Nothing found near Koramangala/);
});

test('a list that fails to load says so, and never "nothing found"', async ({
  server,
  openApp,
}) => {
  await postListing(server, await server.landlord('Vikram Joshi'));
  const page = await openApp(await server.signUp('Asha Rao'));
  await page.route(/\/listings\?/, (route) => route.abort());
  await tap(page, 'Search', 'tab');
  await see(page, "Couldn't load this");
  await seeNo(page, 'Nothing found');
  await page.unrouteAll();
  await tap(page, 'Retry');
  await see(page, '2 BHK in Kharadi');
});

test('Back leads Home from a bad link, and leaves no sheet behind', async ({ server, openApp }) => {
  const { id } = await postListing(server, await server.landlord('Vikram Joshi'));
  const page = await openApp(await server.signUp('Asha Rao'), '/no/such/page');
  const seeHome = () => expect(page.getByRole('button', { name: /^Where do you/ })).toBeVisible();

  for (const [tab, opener] of [
    ['Search', 'Filters'],
    ['Profile', 'Sign out'],
  ]) {
    await tap(page, tab, 'tab');
    await tap(page, opener);
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await seeHome();
  }

  for (const [path, words] of [
    ['/listing/..%2Fme', 'This is no longer available'],
    [`/listing/${id}/edit`, 'This listing is not yours'],
  ]) {
    await page.goto(server.url + path);
    await see(page, words);
    await tap(page, 'Back');
    await seeHome();
  }
});
