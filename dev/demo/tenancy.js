import { moveTo, requestInput } from '../../rules/maintenance.js';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { drawStreet } from '../art/index.js';

// Each step is a status with its note, and follows the one before by `pace`.
const SEEKERS_REQUESTS = [
  {
    age: 48 * DAY,
    pace: 21 * HOUR,
    category: 'pest',
    urgency: 'low',
    description: 'Small cockroaches come out from under the kitchen sink at night.',
    steps: [
      ['acknowledged'],
      ['in_progress', 'Pest control is booked for tomorrow morning.'],
      ['resolved', 'Gel treatment done. It is guaranteed for three months.'],
      ['closed', 'Not seen one since. Thank you!'],
    ],
  },
  {
    age: 5 * DAY,
    pace: 19 * HOUR,
    category: 'plumbing',
    urgency: 'medium',
    scenes: ['leakingTap'],
    description: 'The bathroom tap drips all night, even when it is shut tight.',
    steps: [
      ['acknowledged', 'I will send Santosh, the society plumber.'],
      ['in_progress'],
      ['resolved', 'He has changed the spindle. Tell me if it drips again.'],
    ],
  },
  {
    age: 3 * DAY,
    pace: 14 * HOUR,
    category: 'structural',
    urgency: 'high',
    scenes: ['dampWall', 'dampWall'],
    description:
      'A damp patch on the bedroom wall has doubled in a week, and the paint is coming off. It seems to come from the flat above.',
    steps: [
      ['acknowledged', 'I have spoken to the owner of 502.'],
      ['in_progress', 'Their bathroom is being waterproofed. We will repaint once it is dry.'],
    ],
  },
  {
    age: 5 * HOUR,
    category: 'appliance',
    urgency: 'low',
    description: 'The geyser takes nearly half an hour to heat. It may need descaling.',
  },
];

const EMERGENCY = {
  age: 25 * MINUTE,
  category: 'electrical',
  urgency: 'emergency',
  scenes: ['switchboard'],
  description: 'The hall switchboard sparked and smells burnt. We have switched off the mains.',
};

const IN_HINDI = {
  age: 2 * DAY,
  pace: 3 * HOUR,
  category: 'other',
  urgency: 'medium',
  description: 'बालकनी के दरवाज़े का लॉक ठीक से बंद नहीं हो रहा है।',
  steps: [['acknowledged', 'The carpenter will call you this week.']],
};

export const loadTenancy = async ({ parts, people, upload, commit, ago }) => {
  const { properties, maintenance, handedIn } = parts;
  const { landlord, seeker, landlords, members } = people;
  const member = (firstName) => members.find((person) => person.firstName === firstName);

  const addProperty = (admin, address, age) =>
    ago(age, () => commit(properties.create, admin, { address }));

  const invite = ({ id, admin }, phone, age) =>
    ago(age, () => commit(properties.invites.send, admin, id, { phone }));

  const moveIn = async (home, tenant, age) => {
    const { id } = await invite(home, tenant.phone, age + HOUR);
    await ago(age, () => properties.invites.accept(tenant, id));
  };

  const file = async (home, tenant, { age, pace, scenes = [], steps = [], ...request }) => {
    const photos = await Promise.all(
      scenes.map((scene, seed) => upload(tenant, drawStreet({ scene, seed }), 'maintenance')),
    );
    const input = requestInput.parse({ ...request, photos, propertyId: home.id });
    const { id } = await ago(age, () => commit(maintenance.create, tenant, input));
    await ago(age - 10 * MINUTE, handedIn.tasks.sendMaintenanceBatches);
    for (const [index, [status, note]] of steps.entries()) {
      const actor = moveTo(status).by === 'admin' ? home.admin : tenant;
      await ago(age - (index + 1) * pace, () => maintenance.move(actor, id, { status, note }));
    }
  };

  const vacant = await addProperty(
    landlord,
    'Row House 7, Gulmohar Park, Baner, Pune 411045',
    88 * DAY,
  );
  await invite(vacant, '+919000020001', 2 * DAY);

  const shared = await addProperty(
    landlord,
    'B-1104, Riverdale Heights, Viman Nagar, Pune 411014',
    85 * DAY,
  );
  await moveIn(shared, member('Sneha'), 84 * DAY);
  await moveIn(shared, member('प्रिया'), 40 * DAY);
  await file(shared, member('प्रिया'), IN_HINDI);
  await file(shared, member('Sneha'), EMERGENCY);

  const seekersHome = await addProperty(
    landlord,
    'Flat 402, Sai Residency, Kharadi, Pune 411014',
    80 * DAY,
  );
  await moveIn(seekersHome, seeker, 78 * DAY);
  for (const request of SEEKERS_REQUESTS) await file(seekersHome, seeker, request);

  const offered = await addProperty(
    landlords[0],
    'A-203, Parijat Society, Kothrud, Pune 411038',
    3 * DAY,
  );
  await invite(offered, seeker.phone, 2 * HOUR);
};
