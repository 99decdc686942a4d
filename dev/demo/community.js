import { HOUR, MINUTE } from '../../rules/time.js';
import { drawStreet } from '../art/index.js';
import { createRandom } from '../random.js';
import { neighbourhoods } from './neighbours.js';

const POSTS = [
  {
    text: 'No water this Thursday from 9 am to 6 pm, for pipeline work. Friday morning will be low pressure, so fill up on Wednesday night.',
    tags: ['water', 'alert'],
    replies: [
      'Thanks for the heads-up!',
      'Our society has booked a tanker for 11. Happy to share the cost.',
    ],
  },
  {
    text: 'The farmers’ market is back every Sunday, 7 to 11, on the ground next to the school. Strawberries were ₹80 a box today. Carry your own bag.',
    tags: ['food', 'events'],
    scenes: ['market'],
    replies: ['Go before 9. The greens sell out fast.'],
  },
  {
    text: 'Just moved here. Can anyone recommend a home-style veg tiffin that delivers dinner on weekdays?',
    tags: ['ask', 'food'],
    replies: [
      'The aunty above the medical store does one for ₹90 a meal. Very little oil.',
      'Seconding that. Ask for the extra bhakri.',
      'Welcome to the neighbourhood!',
    ],
  },
  {
    text: 'The main road is dug up again near the signal and down to one lane. It took me 25 minutes to cross at 9:30. Take the inner road if you can.',
    tags: ['traffic'],
    scenes: ['roadworks'],
    replies: ['The board says three weeks, so expect two months.'],
  },
  {
    text: 'Found a bunch of keys with a blue scooter keychain near the park gate this morning. I have left them with the watchman there.',
    tags: ['lost'],
  },
  {
    text: 'Thank you to everyone who came to the street festival! We raised ₹42,000 for new benches in the park.',
    tags: ['events'],
    scenes: ['festival', 'park', 'market'],
    replies: ['The lights were beautiful. Same time next year?'],
  },
  {
    text: 'कल सुबह 10 से दोपहर 2 बजे तक बिजली बंद रहेगी। घर से काम करने वाले लैपटॉप चार्ज करके रखें।',
    tags: ['power', 'alert'],
    replies: ['बताने के लिए धन्यवाद!'],
  },
  {
    text: 'A few of us run 5 km from the park gate at 6:15 on Tuesdays and Saturdays. Easy pace, chai afterwards. Beginners welcome.',
    tags: ['events', 'running'],
    scenes: ['park'],
    replies: ['Count me in for Saturday.'],
  },
  {
    text: 'Two men are going door to door, saying that they are from the gas agency and charging ₹500 for an “inspection”. The agency says it sent nobody. Ask for ID, and tell your parents.',
    tags: ['alert'],
    replies: ['They came to our building yesterday. Security has been told.'],
  },
  {
    text: 'Which broadband holds up here in the rains? Mine drops every afternoon and I am on calls all day.',
    tags: ['ask', 'internet'],
    replies: ['Ask for underground fibre. The overhead cables get cut every month.'],
  },
  {
    text: 'E-waste collection this Saturday, 10 to 1, outside the ward office. Old chargers, batteries and phones are all accepted.',
    tags: ['events', 'recycling'],
  },
  {
    text: 'The new South Indian place by the bus stop opens at 6:30. Good filter coffee, and a plate of idlis is ₹40.',
    tags: ['food'],
  },
];
const POSTS_IN_A_QUIET_AREA = 4;

export const loadCommunity = async (stage) => {
  const { parts, upload, commit, ago } = stage;
  const { community } = parts;
  const random = createRandom('community');

  const publish = async ({ scenes = [], replies = [], ...content }, age, [author, ...readers]) => {
    const images = await Promise.all(
      scenes.map((scene) => upload(author, drawStreet({ scene, seed: 1 }))),
    );
    const { id } = await ago(age, () => commit(community.post, author, { ...content, images }));
    for (const [index, text] of replies.entries()) {
      await ago(age - (index + 1) * 12 * MINUTE, () =>
        commit(community.comment, readers[index], id, { text }),
      );
    }
    for (const reader of readers.slice(random.int(0, readers.length)))
      await community.like(reader, id);
  };

  for (const { cells, isBusy, locals } of neighbourhoods(stage)) {
    const posts = isBusy ? POSTS : random.shuffle(POSTS).slice(0, POSTS_IN_A_QUIET_AREA);
    for (const [index, post] of posts.entries()) {
      const areaKey = index % 2 ? random.pick(cells) : cells[0];
      const involved = random.shuffle(locals).slice(0, isBusy ? locals.length : 5);
      await publish({ ...post, areaKey }, (1 + 2 * index ** 2) * HOUR, involved);
    }
  }
};
