import fc from 'fast-check';

/** Checks the last argument against values drawn from the others, the same ones on every run. */
export const forAll = (...arbitrariesThenCheck) =>
  fc.assert(fc.property(...arbitrariesThenCheck), { seed: 1, numRuns: 200 });

export const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
