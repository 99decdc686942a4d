export const moderate = (input, mode) =>
  mode === 'flag'
    ? { verdict: 'flag', reasons: ['It may ask for money before a visit.'] }
    : { verdict: 'pass', reasons: [] };
