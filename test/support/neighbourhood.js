import { areaKeyOf } from '../../rules/geo.js';
import { ok } from './client.js';
import { emptyPlace } from './listings.js';

/** A cell far from every other, so that a test sees only its own posts and reports. */
export const emptyCell = () => areaKeyOf(emptyPlace());

export const fileReport = (person, areaKey, changes) =>
  person.post('/safety-reports', {
    areaKey,
    category: 'incident',
    severity: 5,
    timeOfDay: 'night',
    text: 'A phone was snatched near the bus stop.',
    ...changes,
  });

export const writePost = (person, areaKey, changes) =>
  ok(person.post('/posts', { areaKey, text: 'No water on Thursday morning.', ...changes }));

/** Each of `people` flags the record, all at once. */
export const flagTogether = (people, targetType, { id: targetId }) =>
  Promise.all(
    people.map((person) => ok(person.post('/flags', { targetType, targetId, reason: 'Spam' }))),
  );

export const signUpNeighbours = (server) =>
  Promise.all(
    ['Asha Rao', 'Bala Menon', 'Chitra Sen', 'Dev Patil', 'Esha Khan'].map((name) =>
      server.signUp(name),
    ),
  );
