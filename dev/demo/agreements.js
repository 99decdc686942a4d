import { agreementTerms } from '../../rules/agreements.js';
import { dateInIndia, DAY, shifted } from '../../rules/time.js';

const agreementsOf = ({ landlord, seeker }) => [
  {
    keptBy: [landlord, seeker],
    daysAgo: 80,
    licensorName: landlord.name,
    licenseeName: seeker.name,
    address: 'Flat 402, Sai Sankul, Paud Road, Kothrud, Pune 411038',
    rent: 25_000,
    deposit: 100_000,
    lockInMonths: 3,
    extraClauses: [
      'One covered parking space is included at no extra charge.',
      'The Licensee may keep one cat.',
    ],
  },
  {
    keptBy: [landlord],
    daysAgo: 6,
    licensorName: landlord.name,
    licenseeName: 'प्रिया शर्मा',
    address: 'B-1103, Riverdale Heights, Kharadi, Pune 411014',
    rent: 32_000,
    deposit: 150_000,
    termMonths: 24,
    noticeMonths: 2,
    lockInMonths: 6,
    extraClauses: ['सोसायटीचा मासिक देखभाल खर्च मालक भरतील.'],
  },
];

export const loadAgreements = async ({ parts: { clock, agreements }, people, commit, ago }) => {
  for (const { keptBy, daysAgo, ...terms } of agreementsOf(people)) {
    await ago(daysAgo * DAY, async () => {
      const startDate = dateInIndia(shifted(clock.now(), 31 * DAY)).replace(/\d\d$/, '01');
      const draft = await agreements.draft(agreementTerms.parse({ ...terms, startDate }));
      for (const owner of keptBy) await commit(agreements.save, owner, draft);
    });
  }
};
