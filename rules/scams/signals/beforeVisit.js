import {
  visitComesFirst,
  visitFollowsDemand,
  visitIsRefused,
  visitWaitsForPayment,
} from '../order.js';

const chargesForEntry = ({ has, near, inClause }) =>
  has('pass', 'demand fee refund refundable money') ||
  near(6, 'pass', 'sum') ||
  has('pass', 'sum', 'not-entry until withoutThat need') ||
  has('pass', 'wallet', 'send') ||
  near(4, 'see entry', 'fee') ||
  inClause(4, 'see entry', 'forThat', 'fee') ||
  inClause(2, 'inOrderTo', 'see', 'sum') ||
  inClause(2, 'sum', 'inOrderTo', 'see') ||
  inClause(4, 'fee', 'inOrderTo', 'see') ||
  (has('entry not-entry', 'demand refundable') && !has('rent dues')) ||
  has('see', 'fee', 'refundable refund') ||
  inClause(1, 'see entry', 'advance money', 'sum') ||
  (has('refundable') && inClause(1, 'see entry', 'advance money')) ||
  (near(3, 'signUp', 'fee sum demand') &&
    has('demand see address refundable') &&
    !has('formality'));

export const visitFee = {
  code: 'visit_fee',
  message:
    'Asks for a fee or gate pass before a visit. Seeing a home is always free, and this “refundable” money never comes back.',
  isIn: (message) => {
    const { has, inClause } = message;
    if (!has('demand fee sum money pass not-see') || has('tradesman')) return false;
    const saysFree =
      has('free not-fee offer') ||
      inClause(3, 'self', 'paid') ||
      (has('not-money not-pay') && !has('fee'));
    if (has('formality') && !has('see not-entry')) return false;
    if (!has('advance not-advance hold') && visitWaitsForPayment(message)) return true;
    if (saysFree && !has('demand') && !has('not-fee', 'pass', 'sum', 'refund refundable'))
      return false;
    if (chargesForEntry(message)) return true;
    if (has('advance hold') || visitComesFirst(message)) return false;
    return (
      (!has('rentDemand') && visitFollowsDemand(message)) ||
      (has('refundable', 'sum') &&
        (inClause(3, 'inOrderTo', 'see') || inClause(2, 'see', 'forThat')))
    );
  },
};

const PRESSURE = 'rivals earnest picturesDo';

/** Money that a tenancy or a finished deal explains. */
const isAccountedFor = ({ has }) => has('formality dues balance paid') && !has(PRESSURE);

const isPressed = ({ has, near, count, inOrder, inClause }) =>
  has('command', PRESSURE) ||
  (has('demand', `${PRESSURE} threat trust`, 'advance hold') && !has('day later')) ||
  has('command', 'refundable', 'sum urgent first hold link wallet') ||
  (near(4, 'command', 'first') && has('sum advance') && !inOrder(8, 'command', 'keys')) ||
  (inClause(5, 'command', 'hold') && !inOrder(12, 'see meet', 'command')) ||
  ((has('demand') || (has(PRESSURE) && !has('offer'))) &&
    count('advance', 'hold', 'urgent', 'first later', 'threat', 'rivals picturesDo') >= 3);

/** Goods that are to be sent once they are paid for. */
const paysBeforeDelivery = ({ has, near, inOrder }) =>
  has('courier not-onDelivery') &&
  !has('keys paid paperwork formality') &&
  (has('command') || !has('offer')) &&
  (has('demand', 'advance first refund refundable stuck not-onDelivery') ||
    has('command', 'fee') ||
    inOrder(5, 'demand money advance', 'then before', 'courier') ||
    near(1, 'sum money', 'advance first') ||
    inOrder(3, 'after', 'demand') ||
    inOrder(5, 'command', 'will', 'courier'));

const waitsForBooking = ({ inOrder }) =>
  (inOrder(3, 'see', 'after', 'hold') && inOrder(1, 'after', 'hold')) ||
  inOrder(2, 'hold', 'afterThat before', 'see') ||
  inOrder(6, 'hold', 'see', 'later');

export const advanceUnseen = {
  code: 'advance_unseen',
  message:
    'Asks for a token or advance before you have seen the place or the item. It may not exist, or not be theirs. Visit first, and pay after.',
  isIn: (message) => {
    const { has, near } = message;
    // One payment gets one warning.
    if (has('tradesman') || (!has('advance not-advance hold') && visitFee.isIn(message)))
      return false;
    if (has('advance not-advance hold rentDemand') && visitWaitsForPayment(message)) return true;
    if (has('advance sum fee') && waitsForBooking(message)) return true;
    if (visitComesFirst(message)) return false;

    const namesPrice = near(4, 'hold', 'advance rentDemand') || has('hold not-hold', 'sum');
    const asks =
      has('demand') || ((namesPrice || near(1, 'advance money', 'first')) && !has('offer'));
    return (
      (asks && has('advance hold sum money') && visitIsRefused(message)) ||
      (asks && has('advance hold') && visitFollowsDemand(message)) ||
      (isPressed(message) && !isAccountedFor(message)) ||
      paysBeforeDelivery(message)
    );
  },
};
