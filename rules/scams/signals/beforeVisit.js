import {
  visitComesFirst,
  visitFollowsDemand,
  visitIsRefused,
  visitWaitsForPayment,
} from '../order.js';

const chargesForEntry = ({ has, near, inClause }) =>
  has('pass', 'demand fee refund refundable money') ||
  near(6, 'pass', 'sum') ||
  near(4, 'see entry', 'fee') ||
  inClause(4, 'fee', 'inOrderTo', 'see') ||
  has('entry', 'demand') ||
  (near(3, 'signUp', 'fee sum demand') &&
    has('demand see address refundable') &&
    !has('formality'));

export const visitFee = {
  code: 'visit_fee',
  message:
    'Asks for a fee or gate pass before a visit. Seeing a home is always free, and this “refundable” money never comes back.',
  isIn: (message) => {
    const { has, inClause } = message;
    if (!has('demand fee sum money') || has('tradesman')) return false;
    const saysFree = has('free not-fee') || (has('not-money') && !has('fee'));
    if ((saysFree && !has('demand')) || (has('formality') && !has('see'))) return false;
    if (chargesForEntry(message)) return true;
    if (has('advance hold') || visitComesFirst(message)) return false;
    return (
      ((has('demand') || has('money', 'you first')) && visitWaitsForPayment(message)) ||
      (has('demand') && !has('rentDemand') && visitFollowsDemand(message)) ||
      (has('refundable', 'sum') &&
        (inClause(3, 'inOrderTo', 'see') || inClause(2, 'see', 'forThat')))
    );
  },
};

const isRushed = ({ has, inClause }) =>
  has('rivals', 'advance sum money', 'advance hold urgent threat') ||
  has('threat', 'advance', 'urgent') ||
  ((has('hold', 'urgent', 'advance sum') || inClause(3, 'advance', 'inOrderTo', 'hold')) &&
    !has('formality tell'));

export const advanceUnseen = {
  code: 'advance_unseen',
  message:
    'Asks for a token or advance before you have seen the place. The home may not exist, or not be theirs. Visit first, and pay after.',
  isIn: (message) => {
    const { has, near, inClause } = message;
    if (!has('advance not-advance hold rivals rentDemand not-see') || has('tradesman'))
      return false;
    if (has('advance not-advance hold rentDemand') && visitWaitsForPayment(message)) return true;
    if (visitComesFirst(message)) return false;

    const asksForAdvance =
      has('demand', 'advance hold') ||
      ((near(4, 'hold', 'sum advance rentDemand') || has('hold', 'urgent', 'sum')) &&
        !has('offer'));
    const putsVisitOff =
      visitIsRefused(message) || visitFollowsDemand(message) || inClause(3, 'see', 'after', 'hold');
    return (
      (asksForAdvance && putsVisitOff) ||
      has('not-see', 'demand', 'sum') ||
      ((has('demand') || (asksForAdvance && has('advance', 'urgent'))) && isRushed(message))
    );
  },
};
