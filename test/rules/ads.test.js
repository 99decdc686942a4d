import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { adChanges, withAdSlots } from '../../rules/ads.js';

const linkFrom = (linkUrl) => adChanges.safeParse({ linkUrl }).data?.linkUrl;

test('a link is a plain https address', () => {
  assert.equal(
    linkFrom(' Https://movers.example/Pune?by=a@b '),
    'https://movers.example/Pune?by=a@b',
  );
  for (const typed of [
    '',
    'movers.example',
    'http://movers.example',
    'javascript:alert(1)',
    'upi://pay?pa=someone@bank',
    'https://',
    'https:movers.example',
    'https://bank.example@movers.example',
    'https://movers.example/two words',
  ]) {
    assert.equal(linkFrom(typed), undefined, typed);
  }
});

test('an ad follows every eighth item, the ads take turns, and no ads leave no gap', () => {
  const laidOut = (items, ads) =>
    withAdSlots([...items], [...ads])
      .map(({ item, ad }) => item ?? ad)
      .join('');
  assert.equal(laidOut('.'.repeat(25), 'AB'), '........A........B........A.');
  assert.equal(laidOut('.'.repeat(7), 'AB'), '.......');

  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{0,60}$/, { size: 'max' }), (items) => {
      assert.equal(laidOut(items, ''), items);
      assert.equal(laidOut(items, 'A'), items.replace(/.{8}/g, '$&A'));
    }),
    { seed: 8 },
  );
});
