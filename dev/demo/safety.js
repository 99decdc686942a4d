import { DAY, HOUR } from '../../rules/time.js';
import { drawStreet } from '../art/index.js';
import { createRandom } from '../random.js';
import { neighbourhoods } from './neighbours.js';

// Each is "severity | time of day | text", then a picture's scene if it has one.
const SIGHTINGS = Object.entries({
  lighting: [
    '4 | night | Four street lights in a row are out on the lane behind the bus stop. It is pitch dark after 8. | darkLane',
    '2 | evening | The lights along the park wall come on very late, close to 8 pm.',
    '3 | night | The subway under the main road has one working tube light. Most people risk the traffic instead.',
    '2 | night | Trees cover the lamps near the water tank, so the footpath stays dim.',
    '3 | night | मंदिर के पीछे वाली गली में दो हफ़्ते से स्ट्रीट लाइट बंद है।',
  ],
  crowd: [
    '2 | evening | The weekly vegetable market spills on to the road. Keep your bag in front of you. | market',
    '4 | night | A group drinks outside the wine shop after closing time and passes comments at women walking by.',
    '3 | night | The stretch past the construction site is deserted after 10 and autos refuse to go there.',
    '1 | day | Very crowded at the school gate around 2 pm, with vans parked on the footpath.',
  ],
  incident: [
    '5 | evening | Two men on a bike snatched a chain near the ATM at about 7:30. A police complaint has been filed.',
    '4 | night | My phone was pulled out of my hand while I waited for a cab at the junction.',
    '5 | night | I was followed from the bus stop to my society gate. He left when the watchman came out.',
    '3 | day | Two helmets and a cycle were stolen from the parking outside the supermarket this week.',
  ],
  other: [
    '3 | day | The trench dug for the pipeline has no barrier on one side. Easy to miss on a two-wheeler. | roadworks',
    '3 | night | A pack of stray dogs chases bikes near the garbage point late at night.',
    '2 | evening | A drain cover is broken on the footpath opposite the chemist.',
  ],
}).flatMap(([category, lines]) =>
  lines.map((line) => {
    const [severity, timeOfDay, text, scene] = line.split(' | ');
    return { category, severity: Number(severity), timeOfDay, text, scene };
  }),
);

const INCIDENTS = SIGHTINGS.filter(({ category }) => category === 'incident');
const NUISANCES = SIGHTINGS.filter(({ category }) => category !== 'incident');

// For a cell and then its neighbours, clockwise from north: [incidents, other reports].
const BUSY_MIX = [
  [1, 6],
  [0, 3],
  [2, 2],
  [0, 0],
  [0, 1],
  [4, 2],
  [0, 4],
  [1, 2],
  [0, 2],
];

export const loadSafety = async (stage) => {
  const { parts, upload, commit, ago } = stage;
  const random = createRandom('safety');
  const reported = new Set();

  const file = (author, areaKey, { scene, ...sighting }) =>
    ago(random.int(3 * HOUR, 30 * DAY), async () => {
      const photo = scene && (await upload(author, drawStreet({ scene, seed: 1 })));
      await commit(parts.safety.file, author, { ...sighting, areaKey, photo });
    });

  for (const { cells, isBusy, locals } of neighbourhoods(stage)) {
    const quietMix = [
      [random.int(0, 2), random.int(3, 4)],
      [0, 3],
      [0, 0],
      [2, 1],
      [0, 0],
      [0, 1],
    ];
    for (const [index, [incidents, others]] of (isBusy ? BUSY_MIX : quietMix).entries()) {
      // Two localities can share a cell, and one person may not report it twice in a day.
      if (reported.has(cells[index])) continue;
      reported.add(cells[index]);
      const authors = random.shuffle(locals);
      const sightings = [
        ...random.shuffle(INCIDENTS).slice(0, incidents),
        ...random.shuffle(NUISANCES).slice(0, others),
      ];
      for (const sighting of sightings) await file(authors.pop(), cells[index], sighting);
    }
  }
};
