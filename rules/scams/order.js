// Which comes first, seeing the place or paying for it? Most of the tricks turn on that.
// A message is cut down to its plot, such as "first pay then visit .", and that is matched.
const PARTS = {
  pay: 'demand rentDemand offer advance money fee sum',
  nopay: 'not-pay not-advance not-money not-fee not-sum',
  visit: 'see meet address entry',
  novisit: 'not-see not-meet not-address not-entry',
  other: 'errand formality',
  ...Object.fromEntries(
    'butFirst first then later before after until beforeThat afterThat withoutThat'
      .split(' ')
      .map((link) => [link, link]),
  ),
};
const PART_OF = new Map(
  Object.entries(PARTS).flatMap(([part, concepts]) =>
    concepts.split(' ').map((concept) => [concept, part]),
  ),
);

const LEADS = ['before', 'after', 'until'];

/** The payments, the visits and the words that order them, with a full stop for each sentence. */
export const plotOf = (terms) => {
  const plot = [];
  terms.forEach(({ concepts, clause, sentence }, at) => {
    const last = terms[at - 1];
    // "If you want it, …" orders neither a payment nor a visit.
    if (clause !== last?.clause && LEADS.includes(plot.at(-1)) && !last.concepts.includes('after'))
      plot.pop();
    // The comma decides between "token first, visit…" and "token, first visit…".
    const stops =
      sentence !== last?.sentence || (plot.at(-1) === 'first' && clause !== last.clause);
    if (stops && plot.at(-1) !== '.') plot.push('.');
    const part = PART_OF.get(concepts.find((concept) => PART_OF.has(concept)));
    if (part && part !== plot.at(-1)) plot.push(part);
  });
  return ` ${plot.join(' ')} . `;
};

// The ways to say that A comes before B.
const A_THEN_B = [
  'A (first [.] )?before B', // pay before you visit
  '[.] before B A', // before you visit, pay
  '(?<!first |after )B (other )?after A(?! then)', // I will show it once you pay
  'after A (then )?B', // once you pay I will show it
  'B ([.] )?butFirst A', // come tomorrow, but first pay
  'B then (A )?after A', // location tabhi jab paise aayenge
  'B beforeThat A', // dekhne se pehle token
  'A B beforeThat [.]', // token dena hoga dekhne se pehle
  'A afterThat B', // token ke baad visit
  'B A afterThat', // visit token ke baad
  '(?<!B )(butF|f)irst A B', // pehle token do, dikha dunga
  '[.] A first [.] B', // pay first, visit on Sunday
  'B later (B )?first A', // visit baad me, pehle token
  'A until noB', // dekhe bina token nahi
  'noA noB [.]', // no token, no visit
  'noB (until|before) (no)?A', // no visit without a token
  'until (no)?A (then )?noB', // bina token visit nahi
  '(no)?A (withoutThat|beforeThat) noB', // token ke bina visit nahi
];
// These only list two things, so they count when the payment is asked for.
const A_AND_THEN_B = [
  'A (first )?([.] )?(other )?then B', // pay, then visit
  'A (first )?(later B|B later|B after [.])', // pay now, visit later
];
const ordered = (ways, a, b) =>
  new RegExp(` (${ways.join('|').replaceAll('A', a).replaceAll('B', b)}) `);
const PAY_THEN_VISIT = ordered(A_THEN_B, 'pay', 'visit');
const PAY_AND_THEN_VISIT = ordered(A_AND_THEN_B, 'pay', 'visit');
const VISIT_THEN_PAY = ordered([...A_THEN_B, ...A_AND_THEN_B], 'visit', 'pay');
const VISIT_THEN_ANYTHING =
  / (first visit|butFirst visit|visit first(?! pay [.])|after visit|visit afterThat) /;

/** The visit is made to wait for the payment, in so many words. */
export const visitWaitsForPayment = ({ has, plot }) =>
  (PAY_THEN_VISIT.test(plot) ||
    (PAY_AND_THEN_VISIT.test(plot) &&
      has('demand rentDemand first signUp') &&
      !plot.includes('first visit'))) &&
  (has('demand') || !has('offer') || has('address')) &&
  // "Pay the deposit, then come with your luggage" is no first visit.
  (has('see not-see') || !has('seen formality inPerson'));

/** The place has been seen, or will be before any money moves. */
export const visitComesFirst = (message) => {
  const { has, inClause, plot } = message;
  const saysSo =
    has('seen ifLiked inPerson') || VISIT_THEN_PAY.test(plot) || VISIT_THEN_ANYTHING.test(plot);
  // "Pay 500 now and the rest after the visit"
  const partComesBefore = inClause(4, 'command', 'urgent', 'balance sum', 'after', 'see');
  return saysSo && !partComesBefore && !visitWaitsForPayment(message);
};

/** "I cannot come today", "I cannot show it, come tomorrow". */
const isPutOff = ({ has, near, inOrder }) =>
  (near(2, 'not-meet', 'urgent day') && !has('advance hold')) ||
  (near(4, 'see meet', 'day') && !inOrder(12, 'command', 'day'));

/** "I cannot show it", "no need to visit", "bina dekhe". */
export const visitIsRefused = (message) => {
  const { has, inOrder, inClause } = message;
  return (
    (has('not-see not-meet') && !isPutOff(message)) ||
    inClause(2, 'until', 'see') ||
    (inClause(3, 'see meet', 'not-need', 'notThat') && !has('not-advance not-money')) ||
    inOrder(1, 'see', 'until', 'advance demand')
  );
};

/** "Pay now, see it on Sunday", "to see it, pay", "dekhna hai to bhejo". */
export const visitFollowsDemand = ({ has, near, inOrder, inClause }) =>
  inOrder(12, 'command', 'see address') ||
  (inClause(2, 'demand', 'meet') && has('command refundable')) ||
  (inOrder(16, 'demand', 'see') &&
    (has('then first hold rivals refund refundable earnest') || near(6, 'demand', 'urgent'))) ||
  (inClause(3, 'inOrderTo', 'see address') &&
    near(10, 'see address', 'demand') &&
    has('see sum')) ||
  inOrder(6, 'see address', 'forThat', 'demand') ||
  inClause(3, 'demand', 'advance', 'see') ||
  inClause(2, 'see', 'sum', 'need') ||
  (near(3, 'see', 'day later') && near(3, 'demand', 'urgent first')) ||
  inClause(5, 'demand', 'sum money', 'inOrderTo', 'see');
