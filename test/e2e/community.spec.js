import { drawStreet } from '../../dev/art/index.js';
import { flagTogether, signUpNeighbours, writePost } from '../support/neighbourhood.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { addPhotos, choose, field, fill, pickArea, see, seeNo, tap } from './support/steps.js';

const CENTRAL_PUNE = 'tek92e';

test('acceptance 12: a post that three people flag is hidden on refresh', async ({
  server,
  openApp,
}) => {
  const [author, reader, third, ...others] = await signUpNeighbours(server);
  const honest = await writePost(reader, CENTRAL_PUNE);
  const spam = await writePost(author, CENTRAL_PUNE, { text: 'Earn ₹5,000 a day from home' });
  await flagTogether(others, 'post', spam);
  const page = await openApp(reader, '/community');
  await see(page, spam.text);

  const flagging = await openApp(third, `/post/${spam.id}`);
  await tap(flagging, 'Options for this post');
  await tap(flagging, 'Report this post');
  await choose(flagging, 'Spam');
  await tap(flagging, 'Send report');
  await see(flagging, 'This post is not available');

  await tap(page, 'Refresh');
  await seeNo(page, spam.text);
  await see(page, honest.text);
});

test('neighbours post, like, comment, filter, delete and block', async ({ server, openApp }) => {
  const [asha, bala] = await signUpNeighbours(server);
  const earlier = await writePost(bala, 'tek9d9', { tags: ['water'] });
  const text = 'रविवार को <b>farmers’ market</b> लगेगा';

  const page = await openApp(asha);
  await see(page, 'No posts here yet');
  await pickArea(page, /^Choose your locality/, 'Kharadi');
  await tap(page, 'Like, 0 likes');
  await tap(page, 'Comment');
  await fill(page, { 'Your comment': 'Thanks for the warning' });
  await tap(page, 'Send comment');
  await expect(page.getByRole('article').last()).toContainText('Thanks for the warning');
  await expect(field(page, 'Your comment')).toHaveValue('');
  await checkScreen(page, 'community-post');
  await tap(page, 'Back');
  await see(page, '1 comment');

  await tap(page, 'Community');
  await tap(page, 'Unlike, 1 like');
  await tap(page, 'Write a post');
  await fill(page, { 'Your post': text, 'Other tags': '#Sunday Market' });
  await tap(page, 'food', 'checkbox');
  await addPhotos(page, 'Add photo', [drawStreet({ scene: 'market', seed: 1 })]);
  await checkScreen(page, 'new-post');
  await tap(page, 'Post');
  await tap(page, '#sunday market', 'link');
  await see(page, 'In and around Kharadi');
  await see(page, text);
  await seeNo(page, earlier.text);
  await checkScreen(page, 'community-feed');

  await tap(page, 'Delete this post');
  await tap(page, 'Delete');
  await see(page, 'Nothing tagged #sunday market here');
  await tap(page, 'Clear #sunday market');
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();

  for (const name of ['Options for this post', 'Block Bala', 'Block']) await tap(page, name);
  await see(page, 'No posts here yet');
});
