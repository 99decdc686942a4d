import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listingLifecycle } from '../../rules/listings.js';
import { IN_REVIEW, nearbyQuery, ownerActions, statusAfter } from '../../rules/publishing.js';
import { forAll } from '../support/forAll.js';

const anyListing = fc.record({
  status: fc.constantFrom(...Object.keys(listingLifecycle.statuses)),
  version: fc.constantFrom(1, 2),
  approvedVersion: fc.constantFrom(null, 1),
});
const anyAction = fc.constantFrom('edit', 'publish', 'pause', 'resume');

test('an owner never puts an unreviewed version live', () => {
  forAll(anyListing, anyAction, (listing, action) => {
    const isLive = statusAfter(listingLifecycle, listing, action) === 'active';
    const isResumed = listing.status === 'paused' && action === 'resume';
    assert.equal(isLive, isResumed && listing.version === listing.approvedVersion);
  });
});

test('the buttons are exactly the actions that the server takes', () => {
  forAll(anyListing, anyAction, (listing, action) => {
    const isOffered = ownerActions(listingLifecycle, listing.status).includes(action);
    assert.equal(statusAfter(listingLifecycle, listing, action) !== undefined, isOffered);
  });
});

test('an edit is reviewed at once if live, and on resuming if paused', () => {
  const after = (status, action) =>
    statusAfter(listingLifecycle, { status, version: 2, approvedVersion: 1 }, action);
  assert.deepEqual(
    [after('active', 'edit'), after('paused', 'edit'), after('paused', 'resume')],
    [IN_REVIEW, 'paused', IN_REVIEW],
  );
});

test('a search is 3 km by default, at most 25, and centred in India', () => {
  const { geohash, radiusKm } = nearbyQuery.parse({ geohash: ' TEK9D9 ', radiusKm: '' });
  assert.deepEqual([geohash, radiusKm], ['tek9d9', 3]);
  for (const query of [{ radiusKm: '26' }, { radiusKm: '0' }, { geohash: 'gcpvj0' }]) {
    assert.equal(nearbyQuery.safeParse(query).success, false);
  }
});
