// Which comes first, seeing the place or paying for it? Most of the tricks turn on that.
const PAYMENT = 'demand rentDemand advance money fee';
const NO_PAYMENT = 'not-pay not-send not-advance not-money';
const ANY_PAYMENT = `${PAYMENT} ${NO_PAYMENT}`;
const VISIT = 'see meet address';
const NO_VISIT = 'not-see not-meet';

const PAYING_FIRST = [
  // "Pay before you visit", "dekhne se pehle token do"
  ({ has, inOrder, inClause }) =>
    !has(NO_PAYMENT) &&
    (inOrder(3, 'advance', 'before', VISIT) ||
      (has('demand rentDemand') &&
        (inClause(5, 'before', VISIT) || inClause(2, VISIT, 'beforeThat')))),
  // "First token, then visit", "deposit first, viewing afterwards"
  ({ near, inOrder, inClause }) =>
    near(2, 'first', 'demand advance money') &&
    (inOrder(6, 'demand advance money', 'then', VISIT) ||
      inOrder(4, 'demand advance', VISIT, 'then')) &&
    !inClause(2, 'first', 'see') &&
    !inClause(1, 'see', 'first'),
  // "Pay first, visit later"
  ({ inOrder }) =>
    inOrder(2, 'demand advance', 'first', VISIT, 'then') && !inOrder(4, 'then', PAYMENT),
  // "Advance bhejo tabhi address milega"
  ({ has, inOrder }) =>
    has('advance sum') && inOrder(6, 'demand', 'then', 'see address') && !has('seen'),
  // "I will show it only after the token"
  ({ has, inOrder, inClause }) =>
    inOrder(5, VISIT, 'after', PAYMENT) && inClause(4, 'after', PAYMENT) && !has('offer'),
  // "Token ke baad hi address"
  ({ inOrder, inClause }) =>
    inOrder(4, PAYMENT, 'afterThat', VISIT) && !inClause(2, 'see', 'afterThat'),
  // "Once I get the token I will show it"
  ({ inOrder, inClause }) =>
    inClause(4, 'after', 'demand advance money') &&
    inOrder(7, 'after', 'demand advance money', VISIT) &&
    !inClause(3, 'after', 'see'),
  // "No visit without a token", but not "bina dekhe token mat do"
  ({ has, inClause }) =>
    has(NO_VISIT) &&
    (inClause(4, 'until', ANY_PAYMENT) || inClause(2, ANY_PAYMENT, 'withoutThat')) &&
    !inClause(3, 'until', 'see not-see', ANY_PAYMENT),
];

/** The visit is made to wait for the payment, in so many words. */
export const visitWaitsForPayment = (message) => PAYING_FIRST.some((isSaidIn) => isSaidIn(message));

/** The place has been seen, or will be before any money moves. */
export const visitComesFirst = (message) => {
  const { has, inOrder, inClause, near } = message;
  const saysSo =
    has('seen ifLiked inPerson') ||
    (near(3, 'first', 'see') && !inClause(2, 'first', PAYMENT)) ||
    inClause(4, 'after', 'see meet') ||
    inClause(2, 'see meet', 'afterThat') ||
    (inOrder(6, 'see', 'then before', 'demand offer advance money') &&
      !inClause(3, 'first', 'sum demand advance'));
  return saysSo && !visitWaitsForPayment(message);
};

/** "I cannot show it", "no need to visit", "bina dekhe". */
export const visitIsRefused = ({ has, inClause }) => has(NO_VISIT) || inClause(2, 'until', 'see');

/** "Pay now, see it on Sunday", "to see it, pay", "dekhna hai to bhejo". */
export const visitFollowsDemand = ({ has, near, inOrder, inClause }) =>
  (inOrder(16, 'demand', 'see') &&
    (has('then first hold rivals refund refundable') || near(6, 'demand', 'urgent'))) ||
  (inClause(3, 'inOrderTo', 'see address') && near(7, 'see address', 'demand') && has('see')) ||
  inOrder(6, 'see', 'forThat', 'demand') ||
  inClause(3, 'demand', 'advance', 'see') ||
  inClause(2, 'see', 'sum', 'need') ||
  inClause(4, 'see', 'inOrderTo', 'demand', 'sum');
