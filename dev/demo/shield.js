import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { drawChatScreenshot } from '../art/evidence.js';
import { drawPortrait, drawRoom } from '../art/index.js';
import { drawPaymentCode } from '../art/paymentCode.js';
import { ensureAccount } from '../testLogins.js';
import { postHome, submitPapers } from './acts.js';
import { playConversation } from './chat.js';

// All made up. The UPI ID is in the demo's register.
const UNCAUGHT = { name: 'Rakesh Oberoi', phone: '+919800000021', city: 'Pune' };
const CAUGHT = { name: 'Deepak Chauhan', phone: '+919800000022', city: 'Pune' };
const KNOWN_UPI_ID = 'sethi.flats@examplebank';

const everyTrick = (code) => [
  ['asker', 'Hi, is the flat still available? Can I see it on Saturday?'],
  ['owner', 'I am in London for work. Pay the deposit and I will courier the keys to you.'],
  ['asker', 'I would like to see it first.'],
  ['owner', 'Then pay ₹2,500 for the society gate pass before the visit. It is refundable.'],
  ['owner', `Send it to ${KNOWN_UPI_ID}`],
  ['asker', 'I am not comfortable with that.'],
  ['owner', 'Madam, to build trust I will pay you first. Scan this QR to receive ₹5,000.'],
  ['owner', code],
  ['owner', 'Aapke phone pe OTP aaya hoga, jaldi batao'],
];

const TOKEN_DEMAND = 'Many people are asking. Send 10000 token now and see the flat on Sunday.';
const caughtLater = [
  ['asker', 'Hello, is this free from the 1st?'],
  ['owner', 'Yes madam, it is free. I will tell you the time for a visit.'],
];

const listBait = (stage, account, locality) =>
  stage.ago(10 * DAY, async () => {
    const { parts, people, area, decide, runJobs } = stage;
    const approve = ({ id }) => decide(people.moderator, id, { decision: 'approve' });
    const owner = await ensureAccount(parts, account);
    const portrait = drawPortrait({ seed: owner.name, gender: 'male' });
    await approve(await submitPapers(stage, owner, { portrait, hasBill: true }));

    const listing = await postHome(stage, {
      owner,
      place: area(locality, 'Pune'),
      kind: 'rental',
      type: '1BHK',
      furnishing: 'semi',
      rent: 14000,
      deposit: 28000,
      description: 'Ready to move in. No brokerage.',
      pictures: [drawRoom({ scene: 'kitchen', furnishing: 'semi', seed: owner.name })],
    });
    await runJobs();
    if (await parts.db.row(sql`select from moderation_cases where target_id = ${listing.id}`))
      await approve(listing);
    return listing;
  });

const confirmAgainst = async (
  { parts: { fraud }, people, upload, commit, decide },
  { name, phone },
) => {
  const [victim] = people.members;
  const screenshot = drawChatScreenshot({ sender: name, messages: [TOKEN_DEMAND, 'Sent.'] });
  const report = {
    name,
    phone,
    description: 'He took ₹10,000 as a token, and then stopped answering.',
    evidence: [await upload(victim, screenshot, 'evidence')],
  };
  const { id } = await commit(fraud.report, victim, report);
  const publicSummary = 'Took a token advance for a flat, and never showed it.';
  await decide(people.moderator, id, { decision: 'approve', publicSummary });
};

/** Two scams on the test seeker, to set beside the honest deal in chat.js. */
export const loadShield = async (stage) => {
  const play = (about, lines, ending) =>
    playConversation(stage, { asker: stage.people.seeker, about, lines, ...ending });

  await play(await listBait(stage, CAUGHT, 'Baner'), caughtLater, { ended: 3 * DAY, isRead: true });
  await stage.ago(3 * HOUR, () => confirmAgainst(stage, CAUGHT).then(stage.runJobs));

  const code = await drawPaymentCode({
    content: 'upi://pay?pa=quick.refund@examplebank&pn=Refund&am=5000',
    heading: 'Scan to RECEIVE Rs 5,000',
  });
  await play(await listBait(stage, UNCAUGHT, 'Hadapsar'), everyTrick(code), { ended: 8 * MINUTE });
};
