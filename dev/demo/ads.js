import { adInput } from '../../rules/ads.js';
import { drawAd } from '../art/index.js';

// In the order of the drawings.
const ADS = {
  movers: 'Haathi Ghoda Movers: shift home in a day, from ₹3,999',
  broadband: 'Tez Titli Broadband: fibre from day one, ₹499 a month',
  cleaning: 'Chamak Chidiya Cleaning: move in spotless, from ₹1,499',
  tiffins: 'Mithu Mausi Tiffins: home food daily, ₹89 a meal',
};

export const loadAds = async ({ parts, people: { moderator }, upload, commit }) => {
  for (const [index, [page, title]] of Object.entries(ADS).entries()) {
    const imageUrl = await upload(moderator, drawAd({ index }));
    const ad = adInput.parse({ title, imageUrl, linkUrl: `https://example.com/${page}` });
    await commit(parts.ads.create, moderator, ad);
  }
};
