import { DAY } from '../../rules/time.js';
import { drawPortrait } from '../art/index.js';
import { createRandom } from '../random.js';
import { ensureAccount, TEST_LOGINS } from '../testLogins.js';
import { submitPapers } from './acts.js';

// By city. Women and men alternate, and the first eight of each city are landlords.
const NAMES = {
  Pune: 'Sunita Deshpande, Amol Jadhav, Vaishali Gokhale, Nitin Shinde, Farida Poonawala, Sachin Pawar, Madhuri Joshi, Gurpreet Bedi, Sneha Patil, Rohan Kale, Ishita Banerjee, Imran Shaikh, प्रिया शर्मा, Aditya Rane, Tanvi Bhosale, Kevin Fernandes',
  Mumbai:
    "Hetal Shah, Cyrus Mistry, Shabana Khan, Prakash Sawant, Maria D'Souza, Venkat Raman, Rekha Malhotra, Jignesh Mehta, Zoya Ansari, Karan Kapoor, Neha Naik, Dev Chatterjee",
  Bengaluru:
    'Lakshmi Gowda, Manjunath Reddy, Deepa Hegde, Thomas Mathew, Savitha Rao, Syed Ahmed, Kavya Shetty, Suresh Murthy, Divya Menon, Arjun Pillai, Lalremi Ralte, Nikhil Verma',
};
const LANDLORDS_PER_CITY = 8;

const phoneOf = (index) => `+91900001${String(index).padStart(4, '0')}`;
export const FIRST_DEMO_PHONE = phoneOf(0);

const CAST = Object.entries(NAMES)
  .flatMap(([city, names]) =>
    names.split(', ').map((name, index) => ({
      name,
      city,
      gender: index % 2 ? 'male' : 'female',
      level: index < LANDLORDS_PER_CITY ? 'landlord' : 'id',
    })),
  )
  .map((person, index) => ({ ...person, phone: phoneOf(index) }));

/** Gives the three test logins, `landlords` and `members`. All but the moderator are verified. */
export const loadPeople = async (stage) => {
  const { parts, draw, upload, ago, decide } = stage;
  const { db, accounts } = parts;
  const random = createRandom('people');
  const moderator = await ago(500 * DAY, () => ensureAccount(parts, TEST_LOGINS.moderator));
  const portraitOf = ({ name, gender }) => drawPortrait({ seed: name, gender });

  const join = ({ gender, level, ...account }) =>
    ago(random.int(90, 400) * DAY, async () => {
      const user = await ensureAccount(parts, account);
      const portrait = portraitOf({ name: account.name, gender });
      await accounts.editProfile(user, { avatarUrl: await upload(user, portrait) });
      const { id } = await submitPapers(stage, user, { portrait, hasBill: level === 'landlord' });
      await decide(moderator, id, { decision: 'approve' });
      return { ...(await accounts.find(db, user.id)), gender };
    });

  await Promise.all(CAST.map(portraitOf).map(draw));
  const cast = [];
  for (const person of CAST) cast.push(await join(person));
  const habits = { food: 'veg', smoking: 'no', pets: 'yes', hours: 'early' };

  return {
    moderator,
    landlord: await join({ ...TEST_LOGINS.landlord, gender: 'male', level: 'landlord' }),
    seeker: await join({ ...TEST_LOGINS.seeker, habits, gender: 'female', level: 'id' }),
    landlords: cast.filter(({ badge }) => badge.level === 'landlord'),
    members: cast.filter(({ badge }) => badge.level === 'id'),
  };
};
