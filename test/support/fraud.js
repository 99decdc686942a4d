import { ok } from './client.js';

export const STORY = 'He took 5,000 as a token for a flat in Baner, then switched his phone off.';
export const SUMMARY = 'Took a token advance for a flat that was not theirs.';

/** A report by `person` that has all it needs to be confirmed, given a phone or UPI ID. */
export const fileFraudReport = async (person, fields) =>
  ok(
    person.post('/fraud-reports', {
      description: STORY,
      evidence: [await person.upload('evidence')],
      ...fields,
    }),
  );

/** Puts `fields` in the register, on the report of `by` or else of a new person. */
export const confirmFraud = async (server, { by, publicSummary = SUMMARY, ...fields }) => {
  const report = await fileFraudReport(by ?? (await server.signUp('Asha Rao')), fields);
  await ok(server.decide(report.id, 'approve', { publicSummary }));
  return report;
};

export const searchFraud = (person, q) => person.get(`/fraud?q=${encodeURIComponent(q)}`);

/** Takes a confirmed report out of the register, on a dispute by someone who is entitled to one. */
export const overturnFraud = async (server, { id }, disputer) => {
  const dispute = await ok(disputer.post('/fraud-disputes', { entryId: id, reason: 'A mistake.' }));
  await ok(server.decide(dispute.id, 'reject', { note: 'The report named the wrong person.' }));
};
