/** What each condition means, so that the seller and the buyer mean the same. */
export const CONDITION_MEANINGS = {
  like_new: 'Hardly used, with no marks.',
  good: 'Works well, with light signs of use.',
  fair: 'Works, with clear wear or small faults.',
};
