import { visitComesFirst, visitIsRefused, visitWaitsForPayment } from '../order.js';

const sendsKeys = ({ has, near, inOrder }) =>
  near(6, 'keys', 'courier') ||
  inOrder(4, 'courier', 'demand', 'keys') ||
  (has('keys') && inOrder(6, 'command afterThat', 'courier')) ||
  (has('abroad away not-meet not-see') &&
    (has('keys', 'courier') || near(4, 'keys', 'send own-send arrived receive')));

export const absentOwner = {
  code: 'absent_owner',
  message:
    'An owner who is far away and will send the keys once you pay is a well-known trick. No keys come. Pay only after someone has let you in.',
  isIn: (message) => {
    const { has, near } = message;
    if (!has('keys abroad away')) return false;
    const speaksOfMoney = has('demand rentDemand advance money fee');
    if (sendsKeys(message) && !has('seen inPerson')) {
      return speaksOfMoney || has('abroad away', 'courier') || visitIsRefused(message);
    }
    if (!has('abroad away') || visitComesFirst(message)) return false;
    if (visitWaitsForPayment(message)) return true;
    if (has('see')) return false;
    if (visitIsRefused(message)) return has('demand') || (has('abroad') && speaksOfMoney);
    return (
      has('abroad') &&
      !has('refund dues') &&
      (has('demand') || (has('keys') && near(3, 'after afterThat first', 'advance money')))
    );
  },
};

export const postedOfficer = {
  code: 'posted_officer',
  message:
    'Fraudsters pose as posted army officers, with stolen ID cards, and offer or ask for money without meeting. Either way, the money leaves your account.',
  isIn: (message) => {
    const { has, near, count } = message;
    if (!has('forces') || near(4, 'forces', 'civilian') || visitComesFirst(message)) return false;
    if (visitWaitsForPayment(message)) return true;
    if (visitIsRefused(message))
      return has('demand rentDemand offer rentOffer advance money wallet qr');
    if (has('see meet paid dues')) return false;
    const signs = count(
      'offer rentOffer',
      'advance money fee',
      'wallet qr',
      'courier',
      'procedure',
      'first urgent hold',
    );
    return (
      has('demand') ||
      signs >= 2 ||
      (near(3, 'wallet', 'tell send') && !has('rent')) ||
      has('posted', 'offer fee wallet qr courier')
    );
  },
};
