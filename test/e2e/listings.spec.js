import { ok } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { expect, test } from './support/fixtures.js';
import { fillRental, rooms } from './support/journeys.js';
import { checkScreen, checkSheet } from './support/screens.js';
import { addPhotos, field, fill, see, tap } from './support/steps.js';

const listingsOf = async (person) => (await ok(person.get('/me/listings'))).items;

test('acceptance 1: a rental by an unverified user leads to KYC and is not published', async ({
  server,
  openApp,
}) => {
  const vikram = await server.signUp('Vikram Joshi');
  const page = await openApp(vikram, '/new-listing');
  await fillRental(page);
  await see(page, 'Verification comes next.');
  await checkScreen(page, 'new-listing');
  await tap(page, 'Submit');

  await see(page, 'Government ID');
  await checkScreen(page, 'kyc');
  await server.jobsDone();
  expect(await listingsOf(vikram)).toMatchObject([{ status: 'draft' }]);
  expect((await ok(vikram.get('/listings'))).items).toEqual([]);
});

test('acceptance 2: a flat with 3 photos is under review, then live', async ({
  server,
  openApp,
}) => {
  const vikram = await server.landlord('Vikram Joshi');
  const page = await openApp(vikram, '/new-listing');
  await fillRental(page, { photos: 3 });
  const created = page.waitForResponse((response) => response.url().endsWith('/listings'));
  await tap(page, 'Submit');

  expect(await (await created).json()).toMatchObject({
    status: 'pending_moderation',
    type: 'flat',
    rent: 25000,
    deposit: 150000,
  });
  await see(page, 'People nearby can find it');
  await see(page, '1 / 3');
  await checkScreen(page, 'own-listing');
  expect(await listingsOf(vikram)).toMatchObject([{ status: 'active' }]);
});

test('acceptance 3: a rent of 200 is refused, and nothing is saved or lost', async ({
  server,
  openApp,
}) => {
  const vikram = await server.landlord('Vikram Joshi');
  const page = await openApp(vikram, '/new-listing');
  await fillRental(page, { rent: '200' });
  await tap(page, 'Submit');

  await expect(page.getByText('The rent must be between ₹500 and ₹10,00,000.')).toBeInViewport();
  await expect(field(page, 'Deposit')).toHaveValue('1,50,000');
  await checkScreen(page, 'new-listing-error');
  expect(await listingsOf(vikram)).toEqual([]);
});

test('a form survives a failed upload and a restart, and a retried submit makes one listing', async ({
  server,
  openApp,
}) => {
  const vikram = await server.landlord('Vikram Joshi');
  const page = await openApp(vikram, '/new-listing');
  await fillRental(page);
  await page.route(/\/media\?/, (route) => route.abort(), { times: 1 });
  await addPhotos(page, 'Add photo', rooms(1));
  await see(page, "A photo didn't upload");
  const retried = page.waitForResponse(/\/media\?/);
  await tap(page, 'Retry photo 2');
  await retried;
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await page.reload();
  await see(page, 'We kept what you had filled in.');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/listings', loseReply, { times: 1 });
  await tap(page, 'Submit');
  await see(page, "Couldn't reach Pakka.");
  await tap(page, 'Submit');
  await see(page, '1 / 2');
  expect(await listingsOf(vikram)).toHaveLength(1);
});

test('an owner reads why a listing was refused, corrects it, pauses it and deletes it', async ({
  server,
  openApp,
}) => {
  const vikram = await server.landlord('Vikram Joshi');
  server.ai.mode = 'flag';
  const { id } = await postListing(server, vikram);
  await ok(server.decide(id, 'reject', { note: 'The description is about another flat.' }));
  server.ai.mode = 'pass';

  const page = await openApp(vikram, '/my-listings');
  await see(page, 'The description is about another flat.');
  await checkScreen(page, 'my-listings');
  await tap(page, /2 BHK in Kharadi/, 'link');
  await tap(page, 'Edit');
  await expect(field(page, 'Monthly rent')).toHaveValue('25,000');
  await fill(page, { Description: 'A quiet flat on the third floor.' });
  await checkScreen(page, 'edit-listing');
  await checkSheet(page, 'Add photo', 'photo-source');
  await tap(page, 'Save changes');
  await see(page, 'People nearby can find it');
  await tap(page, 'Pause');
  await see(page, 'Nobody can find it until you resume.');
  await tap(page, 'Delete');
  await tap(page, 'Delete listing');
  await see(page, 'No listings yet');
});
