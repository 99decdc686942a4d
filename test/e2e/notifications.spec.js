import { postItem } from '../support/items.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { see, tap } from './support/steps.js';

test('the bell counts news as it comes, and each row opens its subject', async ({
  server,
  openApp,
}) => {
  const ira = await server.verified('Ira Shah');
  const page = await openApp(ira);
  const bell = page.getByRole('button', { name: /^Notifications/ });
  const unreadRows = page.getByRole('link', { name: /^Unread/ });
  await expect(bell).toHaveAccessibleName('Notifications, 1 unread');

  await postItem(server, ira);
  await tap(page, 'Notifications, 2 unread');
  await expect(unreadRows).toHaveCount(2);
  await tap(page, /Your item is live/, 'link');
  await see(page, 'About this item');

  await tap(page, 'Back');
  await expect(unreadRows).toHaveCount(1);
  await checkScreen(page, 'inbox');
  await tap(page, 'Mark all read');
  await expect(unreadRows).toHaveCount(0);
  await tap(page, 'Back');
  await expect(bell).toHaveAccessibleName('Notifications');
});
