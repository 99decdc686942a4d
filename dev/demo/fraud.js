import { formatPhone } from '../../rules/phone.js';
import { DAY, HOUR } from '../../rules/time.js';
import { drawChatScreenshot } from '../art/evidence.js';

const TRICKS = {
  gatePass: {
    description:
      'He advertised a furnished 2BHK at half the usual rent, and said that the society needs a gate pass. I paid ₹2,500. He said it had failed and asked again, then blocked me.',
    messages: [
      'Society needs a gate pass for the visit. Rs 2500, refundable.',
      'Paid. When can I come?',
      'Payment was late. Send again, both will be refunded.',
    ],
    summary:
      'Advertised a flat far below the usual rent, took a “refundable” gate pass fee, and never showed it.',
  },
  token: {
    description:
      'Said that many people were waiting and took ₹10,000 as a token. When I went to the address, the real owner had never heard of them.',
    messages: [
      'Many people are asking. Send 10000 token and see it on Sunday.',
      'Sent. Please share the flat number.',
    ],
    summary: 'Took a token advance for a flat that belongs to someone else.',
  },
  officer: {
    description:
      'Wanted my flat without seeing it and sent an army ID card. The QR code for the “advance” took ₹18,000 from my account.',
    messages: [
      'Jai Hind. I am posted in Leh. Scan this QR to receive the advance.',
      'It took 18000 from my account!',
      'Scan again, it will come back double.',
    ],
    summary:
      'Posed as an army officer renting a flat, and sent a QR code that took money from the owner.',
  },
  abroad: {
    description:
      'Claimed to be in London and promised to courier the keys once I paid the deposit. I paid ₹30,000. No keys came.',
    messages: [
      'I am in London. Pay the deposit and I will courier the keys.',
      'I paid last week. Where are the keys?',
    ],
    summary: 'Claimed to be an owner living abroad, and took a deposit for keys that never came.',
  },
  quarrel: {
    description: 'My last landlord kept ₹6,000 of my deposit for painting.',
    messages: [
      'Painting is Rs 6000, as in the agreement. I have sent the rest.',
      'That is too much.',
    ],
  },
};

// All made up.
const SETHI = { name: 'Vikram Sethi', phone: '+919800000001', upiId: 'sethi.flats@examplebank' };
const OFFICER = { name: 'Major Ranveer Rathore', phone: '+919800000002' };
const ABROAD = { name: 'Dr Susan Mathews', upiId: '9800000003@examplebank' };
const NAMESAKE = { name: 'विक्रम सेठी', phone: '+919800000004' };

export const loadFraud = async ({ parts: { fraud }, people, upload, commit, ago, decide }) => {
  const { seeker, landlord, moderator, members, landlords } = people;

  const file = (daysAgo, reporter, named, { description, messages }) =>
    ago(daysAgo * DAY, async () => {
      const sender = named.phone ? formatPhone(named.phone) : named.name;
      const evidence = [
        await upload(reporter, drawChatScreenshot({ sender, messages }), 'evidence'),
      ];
      return commit(fraud.report, reporter, { ...named, description, evidence });
    });

  const fileAndDecide = async (daysAgo, reporter, named, trick, refusal) => {
    const { id } = await file(daysAgo, reporter, named, trick);
    const verdict = refusal
      ? { decision: 'reject', note: refusal }
      : { decision: 'approve', publicSummary: trick.summary };
    await ago(daysAgo * DAY - 5 * HOUR, () => decide(moderator, id, verdict));
    return id;
  };

  const entryId = await fileAndDecide(85, members[3], NAMESAKE, TRICKS.token);
  await fileAndDecide(70, members[0], { ...SETHI, name: 'Rohit Malhotra' }, TRICKS.token);
  await fileAndDecide(52, landlords[1], OFFICER, TRICKS.officer);
  await fileAndDecide(
    45,
    seeker,
    { name: 'Prabhakar Apte', phone: '+919800000005' },
    TRICKS.quarrel,
    'This is a disagreement over the deposit, which the register does not cover.',
  );
  await fileAndDecide(38, members[1], SETHI, TRICKS.gatePass);
  await fileAndDecide(26, members[2], ABROAD, TRICKS.abroad);
  await fileAndDecide(19, landlord, OFFICER, TRICKS.officer);
  await fileAndDecide(12, seeker, SETHI, TRICKS.gatePass);

  await file(2, members[4], { name: 'Capt. Ranveer Singh', phone: OFFICER.phone }, TRICKS.officer);
  await file(
    1,
    seeker,
    { name: 'Manoj Tiwari', phone: '+919800000006', upiId: 'manoj.homes@examplebank' },
    TRICKS.token,
  );

  const reason =
    'This is my father’s number. He got the SIM three weeks ago, long after these events, and now strangers call him a cheat.';
  await ago(DAY, () => commit(fraud.dispute, members[5], { entryId, reason, evidence: [] }));
};
