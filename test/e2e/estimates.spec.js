import { postListing } from '../support/listings.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { choose, field, fill, pickArea, see, seeNo, tap } from './support/steps.js';

test('an estimate comes from listings or the AI, and a failure keeps the inputs', async ({
  server,
  openApp,
}) => {
  const lata = await server.landlord('Lata Joshi');
  await Promise.all(
    [20, 24, 26, 30, 40].map((thousands) =>
      postListing(server, lata, { rent: thousands * 1000, sqft: thousands * 35 }),
    ),
  );
  const page = await openApp(lata, '/rent-estimator');
  const headline = page.getByRole('img', { name: 'Low ₹24,000, Median ₹26,000, High ₹30,000' });
  await pickArea(page, /^Locality/, 'Kharadi');
  await choose(page, '2 BHK');
  await choose(page, 'Semi-furnished');
  await fill(page, { 'Floor area in sq ft': '1,200' });
  await tap(page, 'Estimate rent');
  await expect(headline).toBeInViewport();
  await see(page, 'For a home like yours');
  await see(page, '5 comparable listings');
  await see(page, 'not a valuation');
  await seeNo(page, 'Low confidence');
  await checkScreen(page, 'estimate');

  server.ai.mode = 'error';
  await choose(page, 'House');
  await tap(page, 'Estimate rent');
  await see(page, "Couldn't generate, try again");
  await expect(headline).toHaveCount(0);

  await page.context().setOffline(true);
  await see(page, 'once you are back online');
  await expect(page.getByRole('button', { name: 'Estimate rent' })).toBeDisabled();
  await page.context().setOffline(false);
  await expect(field(page, 'Floor area in sq ft')).toHaveValue('1,200');

  server.ai.mode = 'pass';
  await tap(page, 'Estimate rent');
  await see(page, 'Low confidence');
  await see(page, 'Low demand (little data)');

  await tap(page, /^2 BHK in Kharadi/);
  await expect(headline).toBeInViewport();
  await expect(page.getByRole('radio', { name: '2 BHK' })).toBeChecked();
});
