import { listingTitle } from '../../../rules/listings';
import { factsOf } from '../listings/facts';

/** What an estimate was for: "2 BHK in Kharadi" and "Semi-furnished, 950 sq ft". */
export const describeHome = (estimate) => ({
  title: listingTitle({ ...estimate, kind: 'rental' }),
  details: factsOf(estimate)
    .map(({ label }) => label)
    .join(', '),
});
