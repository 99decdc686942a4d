import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soak } from './soak.js';

test('nothing is lost, doubled or left waiting through one fault of each kind', async () => {
  const { figures, violations, refusals } = await soak({
    seed: 1,
    users: 16,
    messages: 1200,
    faults: 4,
  });
  assert.deepEqual(refusals, []);
  assert.deepEqual(
    Object.entries(violations).filter(([, count]) => count !== 0),
    [],
  );
  assert.equal(figures['Messages acknowledged'], 1200);
  assert.equal(figures['Emergency pushes'], 6);
});
