import { drawDocument } from '../../dev/art/index.js';
import { postListing } from '../support/listings.js';
import { roomPicture, showing } from '../support/vetting.js';
import { test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { addPhotos, fill, pickArea, see, seeNo, tap } from './support/steps.js';

const LAPTOP = { viewport: { width: 1440, height: 900 } };

test('the desk shows a copied photo beside the first, and each reason with its evidence', async ({
  server,
  openApp,
}) => {
  const [lata, vikram] = [
    await server.landlord('लता देसाई'),
    await server.landlord('Vikram Rathod'),
  ];
  const hers = await showing(lata, roomPicture(1));
  await Promise.all(
    [28, 29, 30, 31, 32].map((k) => postListing(server, lata, { ...hers, rent: k * 1000 })),
  );
  await postListing(server, vikram, {
    ...(await showing(vikram, roomPicture(1).resize(480).flop(), 40)),
    rent: 9000,
    description: 'Lovely flat. Brokerage 15 days.',
  });

  const desk = await openApp(await server.moderator(), '/desk', LAPTOP);
  await see(desk, 'First posted by लता देसाई');
  await see(desk, '5 homes within 2 km');
  await see(desk, '“Brokerage 15 days”');
  await checkScreen(desk, 'desk-findings');
});

test('a landlord verifies a property, a seeker filters on it, and a move undoes it', async ({
  server,
  openApp,
}) => {
  const [name, address] = ['Lata Desai', 'B-704, Ganga Constella, Kharadi, Pune'];
  const lata = await server.landlord(name);
  await postListing(server, lata, { rent: 31_000 });
  const { id } = await postListing(server, lata, await showing(lata, roomPicture(1)));

  const page = await openApp(lata, `/listing/${id}`);
  await see(page, 'Show seekers that this home is yours');
  await checkScreen(page, 'property-invitation');
  await tap(page, 'Verify this property');
  await addPhotos(page, 'Add document', [drawDocument({ kind: 'bill', name, address, seed: 1 })]);
  await page.getByRole('checkbox').click();
  await tap(page, 'Send for checking');
  await see(page, 'Enter the street address');
  await checkScreen(page, 'property-form');
  await fill(page, { 'Street address': address });
  await tap(page, 'Send for checking');
  await see(page, 'We are checking your document');

  const desk = await openApp(await server.moderator(), '/desk', LAPTOP);
  await see(desk, address);
  await checkScreen(desk, 'desk-property');
  await tap(desk, 'Approve');
  await see(page, 'This property verified');

  const seeker = await openApp(await server.signUp('Asha Rao'));
  await pickArea(seeker, /^Where do you want/, 'Kharadi');
  await see(seeker, '₹31,000');
  await tap(seeker, 'Filters');
  await tap(seeker, 'Verified properties only', 'checkbox');
  await tap(seeker, 'Show results');
  await seeNo(seeker, '₹31,000');
  await see(seeker, /This property verified · \d/);
  await checkScreen(seeker, 'property-card');
  await tap(seeker, /This property verified/, 'link');
  await see(seeker, /we matched a document/);
  await checkScreen(seeker, 'property-detail');

  await tap(page, 'See the listing');
  await tap(page, 'Edit');
  await fill(page, { 'Street address': '18, Model Colony, Pune' });
  await tap(page, 'Save changes');
  await see(page, 'This listing has moved');
  await seeNo(page, 'This property verified');
});
