import { links } from '../../rules/links.js';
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

  const invite = { title: 'You are invited', body: '', link: links.profile };
  await server.db.transaction((tx) => server.parts.notifications.send(tx, ira.id, invite));
  await tap(page, 'Notifications, 1 unread');
  await tap(page, /You are invited/, 'link');
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});
