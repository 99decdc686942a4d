import { drawChatScreenshot } from '../../dev/art/evidence.js';
import { ok } from '../support/client.js';
import { confirmFraud, STORY, SUMMARY } from '../support/fraud.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { addPhotos, fill, see, seeNo, tap } from './support/steps.js';

const SETHI = { name: 'Vikram Sethi', phone: '+919800000001', upiId: 'sethi.flats@ybl' };

const lookUp = (page, typed) => fill(page, { 'Phone number, UPI ID or name': typed });

const check = async (page, text) => {
  await fill(page, { 'Their message': text });
  await tap(page, 'Check it');
};

test('acceptance 6: a confirmed number is found by "98000 00001"', async ({ server, openApp }) => {
  await confirmFraud(server, SETHI);
  const page = await openApp(await server.signUp('Sana Khan'));
  await tap(page, /Fraud check/);
  await see(page, 'Call 1930');

  await lookUp(page, '98000');
  await see(page, 'Enter all 10 digits');
  await lookUp(page, '98000 00001');
  await see(page, '+91 98000 00001');
  await see(page, 'Reported by 1 person');
  await see(page, SUMMARY);
  await checkScreen(page, 'fraud-found');

  await lookUp(page, 'sethi');
  await see(page, 'A name alone proves nothing');
  await seeNo(page, '98000');

  await lookUp(page, '98000 00002');
  await see(page, 'This does not mean that they can be trusted');
});

test('a pasted message gets a verdict, which goes when the text changes', async ({
  server,
  openApp,
}) => {
  await confirmFraud(server, SETHI);
  const page = await openApp(await server.signUp('Sana Khan'), '/dispute/cut-short');
  await see(page, 'This link names no entry');
  await tap(page, 'Search the register');
  await tap(page, 'Check a message', 'tab');

  await check(page, 'फ्लैट देखने के लिए पहले 2000 का गेट पास बनेगा');
  await see(page, 'This looks like a scam');
  await check(page, 'Pay 2000 for the gate pass to sethi.flats@ybl');
  await see(page, 'sethi.flats@ybl is in the fraud register');
  await checkScreen(page, 'fraud-verdict');

  await fill(page, { 'Their message': 'Come and see it first. Never share your OTP.' });
  await seeNo(page, 'is in the fraud register');
  await tap(page, 'Check it');
  await see(page, 'No known trick found');
});

test('a report is sent and confirmed, and the person named disputes it and is cleared', async ({
  server,
  openApp,
}) => {
  const [sana, nitin] = [await server.signUp('Sana Khan'), await server.signUp('Nitin Rao')];
  const page = await openApp(sana, '/fraud-search');
  await tap(page, 'Report fraudster');
  await fill(page, {
    'Their phone number': nitin.phone,
    'Their UPI ID': 'sethi@gmail.com',
    'What happened': STORY,
  });
  await see(page, 'Add evidence if you can');
  await addPhotos(page, 'Add evidence', [
    drawChatScreenshot({ sender: 'Vikram', messages: [STORY] }),
  ]);
  await tap(page, 'Send report');
  await see(page, 'An email address is not one');
  await checkScreen(page, 'fraud-report');
  await fill(page, { 'Their UPI ID': '' });
  await tap(page, 'Send report');
  await see(page, 'Under review');

  const [report] = (await ok(sana.get('/me/fraud-reports'))).items;
  expect(report.evidence).toHaveLength(1);
  await ok(server.decide(report.id, 'approve', { publicSummary: SUMMARY }));
  await see(page, 'What others see');

  const theirs = await openApp(nitin, '/my-fraud-reports');
  await tap(theirs, 'This is my number. Dispute it');
  await fill(theirs, { 'Why the entry is wrong': 'I got this SIM only last month.' });
  await checkScreen(theirs, 'fraud-dispute');
  await tap(theirs, 'Send dispute');
  await see(theirs, 'Under review');

  const [dispute] = (await ok(nitin.get('/me/fraud-disputes'))).items;
  await ok(server.decide(dispute.id, 'reject', { note: 'The number has changed hands.' }));
  await see(theirs, 'Entry removed');
  await seeNo(theirs, 'Your number is in the register');
  await see(page, 'Why it was dismissed');
  await checkScreen(page, 'fraud-my-reports');
});
