import { honestDeal } from '../../dev/demo/conversations.js';
import { newChat, say } from '../support/chat.js';
import { confirmFraud, overturnFraud } from '../support/fraud.js';
import { codeScreenshot } from '../support/shield.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { choose, field, see, seeNo, tap } from './support/steps.js';

const warnings = (page, name = /^(Scam|Fraud) warning$/) => page.getByRole('alert', { name });

const TRICKS = {
  'An “army officer” who cannot meet':
    'I am an army officer posted in Leh, so I cannot meet. Pay the advance online.',
  'An owner abroad, keys by courier': 'Owner is in London. Pay and he will courier the keys.',
  'A fee or gate pass to visit': 'Visit se pehle gate pass ke 2500 bhejo, refundable hai',
  'A token before you see the place': 'पहले 5000 टोकन भेजिए, उसके बाद ही घर दिखाऊंगा',
  'A request for your OTP': 'Tell me the OTP that you just got',
  'A scan or PIN to “receive” money': 'Scan this QR to receive your refund',
};

test('a seeker is warned at each step of a scam, and the scammer sees none of it', async ({
  server,
  openApp,
}) => {
  const { owner, seeker, thread } = await newChat(server);
  const path = `/chat/${thread.id}`;
  const [asha, scammer] = await Promise.all([openApp(seeker, path), openApp(owner, path)]);
  const socket = await owner.connect();
  const warned = (name, words) =>
    expect(warnings(asha, name).filter({ hasText: words }).last()).toBeInViewport();
  await see(asha, 'Say hello to Rajesh');

  for (const [trick, text] of Object.entries(TRICKS)) {
    await say(socket, thread, text);
    await warned('Scam warning', trick);
  }
  await checkScreen(asha, 'shield-tricks');

  const code = await codeScreenshot('upi://pay?pa=refund@ybl&am=5000', 'Scan to RECEIVE Rs 5,000');
  await say(socket, thread, { imageUrl: await owner.upload('chat', code) });
  await warned('Scam warning', 'Scanning this sends ₹5,000 from you to refund@ybl');
  await checkScreen(asha, 'shield-code');

  await confirmFraud(server, { upiId: 'refund@ybl', name: 'Vikram Sethi' });
  await warned('Fraud warning', 'refund@ybl is in the fraud register');
  await tap(warnings(asha, 'Fraud warning'), 'Fraud register');
  await see(asha, 'Vikram Sethi');
  await asha.goBack();

  await confirmFraud(server, { phone: owner.phone });
  await warned('Fraud warning', 'Rajesh is in the fraud register');
  await checkScreen(asha, 'shield-confirmed');
  await see(scammer, 'Scan this QR to receive your refund');
  await expect(warnings(scammer)).toHaveCount(0);

  const banner = warnings(asha).filter({ hasText: 'Rajesh is in' });
  await tap(banner, 'Report');
  await choose(asha, 'Asks for money first');
  await tap(asha, 'Send report');
  await seeNo(asha, 'Send report');
  expect((await server.openCaseOn(thread.id)).subjectId).toBe(owner.id);
  await tap(banner, 'Block');
  await tap(asha.getByRole('dialog'), 'Block');
  await see(asha, 'You have blocked this person');
  await asha.goto(`${server.url}/chats`);
  await see(asha, 'Do not pay');
  await checkScreen(asha, 'shield-chats');
});

test('an honest deal raises no scam warning, and a wrong one goes once it is overturned', async ({
  server,
  openApp,
}) => {
  const { owner, flat, seeker, thread } = await newChat(server);
  const asha = await openApp(seeker, `/chat/${thread.id}`);
  const socket = await owner.connect();
  const isText = (line) => Array.isArray(line) && !line[1].startsWith('<svg');

  for (const [role, text] of [...honestDeal(flat).filter(isText), ['owner', 'Rent: rk@okaxis']]) {
    if (role === 'owner') await say(socket, thread, text);
    else
      await field(asha, 'Message')
        .fill(text)
        .then(() => tap(asha, 'Send'));
    await see(asha, text);
    await expect(warnings(asha)).toHaveCount(0);
  }
  await see(asha, 'This message has a UPI ID');
  await checkScreen(asha, 'shield-honest');

  const report = await confirmFraud(server, { upiId: 'rk@okaxis' });
  await see(asha, 'A known fraudster’s UPI ID');
  await overturnFraud(server, report, owner);
  await expect(warnings(asha)).toHaveCount(0);
});
