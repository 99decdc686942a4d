import { areaKeyOf } from '../../rules/geo.js';
import { ok } from '../support/client.js';
import { KHARADI, postListing } from '../support/listings.js';
import { fileReport, signUpNeighbours } from '../support/neighbourhood.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { choose, field, fill, pickArea, see, seeNo, tap } from './support/steps.js';

const ring = (page) => page.getByRole('img', { name: /^Safety Score/ });

const submitIncident = async (page, text) => {
  for (const choice of ['Incident', 'Severe', 'Evening']) await choose(page, choice);
  await fill(page, { 'What did you see?': text });
  await tap(page, 'Submit report');
};

test('acceptance 4: two reports show "Not enough reports" and no score', async ({
  server,
  openApp,
}) => {
  const [reader, ...others] = await signUpNeighbours(server);
  for (const person of others.slice(0, 2)) await ok(fileReport(person, areaKeyOf(KHARADI)));
  const listing = await postListing(server, await server.landlord('Vikram Joshi'));

  const page = await openApp(reader, `/listing/${listing.id}`);
  await see(page, '2 safety reports in this part of Kharadi');
  await tap(page, 'Check area safety');
  await see(page, '2 reports by 2 people');
  await see(page, 'Not enough reports');
  await expect(ring(page)).toHaveCount(0);
  await checkScreen(page, 'safety-unscored');

  await pickArea(page, /^Area:/, 'Baner');
  await see(page, 'No reports here yet');
});

test('acceptance 5: three incidents of severity 5 filed today score 40', async ({
  server,
  openApp,
}) => {
  const [third, ...others] = await signUpNeighbours(server);
  for (const person of others.slice(0, 2)) await ok(fileReport(person, 'tek9d9'));
  const text = 'A chain was snatched outside the bank.';

  // A link that was cut short leaves the area to be chosen.
  const page = await openApp(third, '/new-safety-report?areaKey=tek');
  await submitIncident(page, 'Too short');
  await see(page, 'Choose an area.');
  await see(page, 'Write at least 20 characters.');
  await checkScreen(page, 'safety-form');
  await pickArea(page, /^Area:/, 'Kharadi');
  await submitIncident(page, text);

  await expect(ring(page)).toHaveAccessibleName('Safety Score 40 out of 100');
  await expect(page.getByRole('img', { name: 'Incident: 3 reports' })).toBeVisible();
  await see(page, text);
  await seeNo(page, 'Not enough reports');
  await checkScreen(page, 'safety-scored');

  await tap(page, 'North, Kharadi, no score');
  await tap(page, 'South, Kharadi, score 40');
  await tap(page, 'File report');
  await submitIncident(page, text);
  await see(page, 'Try again in 24 hours');
  await expect(field(page, 'What did you see?')).toHaveValue(text);
});
