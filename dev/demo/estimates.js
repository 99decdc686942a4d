import { areaLabel } from '../../rules/areas.js';
import { estimateInput } from '../../rules/estimates.js';
import { DAY } from '../../rules/time.js';

const ASKED = [
  ['seeker', 'Kharadi', { type: '2BHK', furnishing: 'semi', sqft: 950 }],
  ['seeker', 'Viman Nagar', { type: '2BHK', furnishing: 'full' }],
  ['seeker', 'Wakad', { type: '1RK', furnishing: 'none' }],
  ['landlord', 'Kharadi', { type: '2BHK', furnishing: 'full', sqft: 1100 }],
];

export const loadEstimates = async ({ parts: { db, estimates }, people, area, ago }) => {
  for (const [index, [login, locality, details]] of ASKED.entries()) {
    const place = area(locality, 'Pune');
    const home = estimateInput.parse({ ...place, ...details, areaName: areaLabel(place) });
    await ago((index + 1) * DAY, async () =>
      estimates.store(db, people[login], home, await estimates.figuresFor(home)),
    );
  }
};
