import { formatRupees } from '../../rules/money.js';
import { DAY, HOUR } from '../../rules/time.js';
import { drawItem, drawRoom } from '../art/index.js';

// A line is `[who speaks, what they say]`, where a drawing is a photo. A number is a pause, in ms.

export const honestDeal = ({ rent, deposit, furnishing }) => [
  ['asker', 'Hello! Is this flat still available? I start at EON IT Park next month.'],
  ['owner', 'Namaskar. Yes, it is. Is it for you alone?'],
  ['asker', 'For my sister and me. Could you send a photo of the kitchen?'],
  ['owner', drawRoom({ scene: 'kitchen', furnishing, seed: `${furnishing}1` })],
  ['owner', 'Piped gas, and corporation water twice a day. Come and see it tomorrow at 11?'],
  ['asker', 'That works. Do I need to pay anything before the visit?'],
  ['owner', 'Nothing at all. Just tell the guard that you have come to see me.'],
  DAY,
  [
    'asker',
    `Thank you for showing us around. We loved it! Would you take ${formatRupees(rent - 1500)}?`,
  ],
  [
    'owner',
    `Let us settle at ${formatRupees(rent - 1000)}, with a deposit of ${formatRupees(deposit)}.`,
  ],
  ['asker', 'Agreed! I will draft the agreement here on Pakka, for 11 months.'],
  2 * DAY,
  ['owner', 'The agreement is registered and I have received the deposit. Thank you.'],
  ['asker', 'Got the keys from the society office. Thank you for making this so easy!'],
  ['owner', 'Welcome home. If anything needs fixing, log it under Maintenance.'],
];

export const flatmateIntroduction = () => [
  ['asker', 'Hi! Is the room still free? I am asking for a colleague who moves here soon.'],
  ['owner', 'Haan, still free! We are two, both working. घर बहुत शांत है।'],
  ['asker', 'Lovely. She is vegetarian and an early riser. Would that suit you?'],
  2 * HOUR,
  ['owner', 'Perfect, so are we. Cook and wifi come to about ₹2,500 each.'],
  ['owner', 'Bring her over for chai on Sunday?'],
];

export const itemSale = ({ price }) => [
  ['asker', 'Is the bookshelf still available? Any scratches?'],
  ['owner', drawItem({ thing: 'bookshelf', seed: 'chat' })],
  ['owner', 'Took this just now. One small mark at the back, that is all.'],
  ['asker', `I can collect it this evening for ${formatRupees(price - 300)}.`],
  ['owner', 'Done. Call me on 90000 10099 when the tempo reaches the gate.'],
  4 * HOUR,
  ['asker', 'It is home and already full. Thanks!'],
];

export const familyEnquiry = () => [
  ['asker', 'नमस्कार, हा फ्लॅट अजून उपलब्ध आहे का?'],
  ['asker', 'We are a family of three, and we need parking for one car.'],
];

export const petEnquiry = () => [
  ['asker', 'Hi, does the society allow pets? I have a small beagle.'],
  ['owner', 'It does. They only ask for the vaccination card.'],
  ['asker', 'Great. Can I come and see it on Saturday morning?'],
  ['owner', 'Saturday at 10:30 is fine. See you then.'],
];
