import { drawItem } from '../../dev/art/index.js';
import { ok } from '../support/client.js';
import { itemBody, postItem } from '../support/items.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen, checkSheet } from './support/screens.js';
import { addPhotos, choose, field, fill, pickArea, see, seeNo, tap } from './support/steps.js';

const MARKET = '/search?segment=market';

test('a fridge is posted, found, asked about and sold', async ({ server, openApp }) => {
  await postItem(server, await server.verified('Dev Patil'), { title: 'Teak sofa' });
  const ira = await openApp(await server.verified('Ira Shah'), '/sell');
  await tap(ira, /^Sell an item/);
  await addPhotos(ira, 'Add photo', [drawItem({ thing: 'fridge', seed: 1 })]);
  await fill(ira, { 'What is it?': 'Godrej refrigerator', Price: '₹9,500' });
  await choose(ira, 'Appliances');
  await choose(ira, 'Good');
  await pickArea(ira, /^Pick-up locality/, 'Kharadi');
  await checkScreen(ira, 'new-item');
  await tap(ira, 'Submit');
  await see(ira, 'People nearby can find it');

  await tap(ira, 'Edit');
  await fill(ira, { Price: '9k' });
  await checkScreen(ira, 'edit-item');
  await tap(ira, 'Save changes');
  await see(ira, '₹9,000');
  await server.jobsDone();

  const sam = await openApp(await server.signUp('Sam Dsouza'), MARKET);
  await see(sam, 'Teak sofa');
  await checkSheet(sam, 'Filters', 'market-filters');
  await fill(sam, { 'Search the market': 'फ्रिज' });
  await seeNo(sam, 'Teak sofa');
  await see(sam, '₹9,000');
  await expect(field(sam, 'Search the market')).toBeFocused();
  await tap(sam, /Godrej refrigerator/, 'link');
  await see(sam, 'Seller verified · Joined');
  await checkScreen(sam, 'item');
  await tap(sam, 'Chat');
  await fill(sam, { Message: 'I can collect it on Sunday.' });
  await tap(sam, 'Send');

  await tap(ira, 'Mark sold');
  await tap(ira, 'Yes, it is sold');
  await see(ira, 'It is off the market.');
  await see(ira, 'Sell again');
  await tap(ira, 'Back');
  await tap(ira, 'Chats, 1 unread', 'tab');
  await see(ira, 'I can collect it on Sunday.');
  await tap(ira, 'Profile', 'tab');
  await tap(ira, 'My items');
  await see(ira, /^Sold$/);
  await checkScreen(ira, 'my-items');

  await sam.goto(server.url + MARKET);
  await see(sam, 'Teak sofa');
  await seeNo(sam, 'Godrej refrigerator');
});

test('a labelled ad follows the eighth item and opens its link; no ads leave no gap', async ({
  server,
  openApp,
}) => {
  const dev = await server.verified('Dev Patil');
  const body = await itemBody(dev);
  await Promise.all(Array.from({ length: 9 }, () => ok(dev.post('/items', body))));
  await server.jobsDone();

  const page = await openApp(dev, MARKET, { viewport: { width: 390, height: 2000 } });
  const rows = page.getByRole('link');
  const layout = () =>
    rows.evaluateAll((links) =>
      links
        .map((link) => ({ text: link.textContent, box: link.getBoundingClientRect() }))
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ text, box }, index, all) => ({
          isAd: text === 'Ad',
          gap: Math.round(box.top - all[index - 1]?.box.bottom),
        }))
        .slice(1),
    );
  const item = { isAd: false, gap: 12 };
  await expect.poll(layout).toEqual(Array(8).fill(item));

  const meera = await server.moderator();
  const linkUrl = 'https://movers.example/pune';
  await ok(
    meera.post('/moderation/ads', { title: 'Movers', imageUrl: await meera.upload(), linkUrl }),
  );
  await page.reload();
  await expect.poll(layout).toEqual([...Array(7).fill(item), { ...item, isAd: true }, item]);
  await checkScreen(page, 'market');

  await page.route(linkUrl, (route) => route.fulfill({ body: 'Movers' }));
  await tap(page, 'Ad: Movers', 'link');
  await expect(page).toHaveURL(linkUrl);
});
