import { visitComesFirst, visitIsRefused, visitWaitsForPayment } from '../order.js';

const sendsKeys = ({ has, near, inOrder }) =>
  near(6, 'keys', 'courier') ||
  inOrder(4, 'courier', 'demand', 'keys') ||
  (has('abroad away') && (has('keys', 'courier') || near(4, 'keys', 'send own-send arrived')));

export const absentOwner = {
  code: 'absent_owner',
  message:
    'An owner who is far away and will send the keys once you pay is a well-known trick. No keys come. Pay only after someone has let you in.',
  isIn: (message) => {
    const { has, inClause } = message;
    if (!has('keys abroad away')) return false;
    const speaksOfMoney = has('demand rentDemand advance money fee');
    if (sendsKeys(message) && !has('seen inPerson')) {
      return speaksOfMoney || has('abroad away') || visitIsRefused(message);
    }
    if (!has('abroad away') || visitComesFirst(message)) return false;
    if (visitWaitsForPayment(message)) return true;
    if (visitIsRefused(message) || inClause(2, 'away', 'see'))
      return has('demand rentDemand') || (has('abroad') && speaksOfMoney);
    const wantsMoney = has('demand') || (has('keys') && inClause(3, 'after', 'advance money'));
    return has('abroad') && wantsMoney && !has('see');
  },
};

export const postedOfficer = {
  code: 'posted_officer',
  message:
    'Fraudsters pose as posted army officers, with stolen ID cards, and offer or ask for money without meeting. Either way, the money leaves your account.',
  isIn: (message) => {
    const { has, near } = message;
    if (!has('forces') || near(4, 'forces', 'civilian') || visitComesFirst(message)) return false;
    if (visitWaitsForPayment(message)) return true;
    if (visitIsRefused(message)) return has('demand rentDemand offer rentOffer advance money');
    if (has('see meet')) return false;
    return (
      has('demand') ||
      has('offer', 'advance first urgent posted wallet qr hold') ||
      has('posted', 'fee wallet qr courier') ||
      near(4, 'advance', 'first urgent')
    );
  },
};
