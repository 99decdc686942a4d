import { drawStreet } from '../../dev/art/index.js';
import { DAY } from '../../rules/time.js';
import { ok, refused } from '../support/client.js';
import {
  ADDRESS,
  fileRequest,
  resolveRequest,
  setStatus,
  startTenancy,
} from '../support/tenancy.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { addPhotos, choose, field, fill, see, seeNo, tap } from './support/steps.js';

test('a landlord adds a property and invites a tenant, who accepts and later leaves', async ({
  server,
  openApp,
}) => {
  const rajesh = await server.signUp('Rajesh Kulkarni');
  const ananya = await server.signUp('Ananya Iyer', { phone: '+919822012345' });
  const [landlord, tenant] = await Promise.all([
    openApp(rajesh, '/my-properties'),
    openApp(ananya, '/profile'),
  ]);
  await see(landlord, 'No properties yet');
  await tap(landlord, 'Add a property');
  await fill(landlord, { Address: ADDRESS });
  await checkScreen(landlord, 'property-address');
  await tap(landlord, 'Save');

  await tap(landlord, 'Invite a tenant');
  await fill(landlord, { "Tenant's mobile number": '098220 12345' });
  await checkScreen(landlord, 'property-invite');
  await tap(landlord, 'Send invite');
  await see(landlord, '+91 98220 12345');
  await seeNo(landlord, 'Ananya');
  await checkScreen(landlord, 'property');

  await see(tenant, ADDRESS);
  await checkScreen(tenant, 'invited');
  await tap(tenant, 'Accept');
  await see(landlord, /^Ananya$/);

  await tap(landlord, 'Draft an agreement');
  await expect(field(landlord, 'Licensor (owner)')).toHaveValue('Rajesh Kulkarni');
  await expect(field(landlord, 'Licensee (tenant)')).toHaveValue('Ananya');
  await expect(field(landlord, 'Property address')).toHaveValue(ADDRESS);
  await tap(landlord, 'Back');

  await tap(tenant, 'End tenancy with Rajesh');
  await tap(tenant, 'Yes, end it');
  await see(landlord, 'Invite whoever lives here');
  await see(tenant, 'Your tenancies');
  await seeNo(tenant, 'You are invited');

  await tap(landlord, 'Back');
  await see(landlord, 'No tenants');
  await checkScreen(landlord, 'properties');
});

test('acceptance 7: an emergency is pushed to the admin, who sees it as open', async ({
  server,
  openApp,
}) => {
  const { admin, tenant } = await startTenancy(server);
  const [tenantPage, adminPage] = await Promise.all([
    openApp(tenant, '/repairs'),
    openApp(admin, '/repairs'),
  ]);
  await see(adminPage, 'No requests from tenants');

  await tap(tenantPage, 'New request');
  await choose(tenantPage, 'Plumbing');
  await choose(tenantPage, 'Emergency');
  await fill(tenantPage, { Description: 'The pipe under the sink has burst.' });
  await addPhotos(tenantPage, 'Add photo', [drawStreet({ scene: 'leakingTap', seed: 1 })]);
  await checkScreen(tenantPage, 'new-request');
  await tap(tenantPage, 'Send request');
  await see(tenantPage, /^Reported$/);

  await server.jobsDone();
  expect(server.push.sentTo(admin.id)).toMatchObject([
    { urgency: 'emergency', title: expect.stringContaining('Plumbing') },
  ]);
  await see(adminPage, 'has burst');
  await checkScreen(adminPage, 'requests');
  await tap(adminPage, /^Plumbing.*has burst.*Open.*Emergency/);
  await expect(adminPage.getByLabel('Open photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await checkScreen(adminPage, 'request');

  await tap(adminPage, 'Acknowledge');
  await fill(adminPage, { Note: 'The plumber is on his way.' });
  await checkScreen(adminPage, 'request-move');
  await tap(adminPage, 'Confirm');
  await see(adminPage, 'Start work');
  await expect(tenantPage.getByRole('list')).toContainText('The plumber is on his way.');
});

test('acceptance 8: a request resolved 8 days ago cannot be reopened', async ({
  server,
  openApp,
}) => {
  const { admin, tenant, property } = await startTenancy(server);
  const request = await resolveRequest(admin, await ok(fileRequest(tenant, property)));
  const page = await openApp(tenant, `/repair/${request.id}`);
  const reopen = page.getByRole('button', { name: 'Reopen' });
  await expect(reopen).toBeVisible();

  // Only the server's clock moves: by the phone's, it was resolved a moment ago.
  await server.advance(8 * DAY);
  await page.reload();
  await see(page, 'It can no longer be reopened');
  await expect(reopen).toHaveCount(0);
  await refused(setStatus(tenant, request, 'open'), 409, 'too_late');

  await tap(page, 'Close request');
  await tap(page, 'Confirm');
  await see(page, 'Request closed');
  await seeNo(page, 'Close request');
});
