const asksToAuthorise = ({ has, near, inOrder }) =>
  (has('scan') && !near(3, 'scan', 'paperwork')) ||
  near(5, 'pin', 'enter need') ||
  has('pressPay') ||
  (has('approve', 'request', 'money sum advance refund') && !has('doorstep')) ||
  // "Send me your QR" is how someone honest pays.
  (inOrder(5, 'qr', 'receive credit') && !near(3, 'qr', 'send tell you'));

const promisesMoney = ({ has, near, inOrder }) =>
  has('credit refund') ||
  (has('offer rentOffer') && !has('demand')) ||
  inOrder(4, 'arrived', 'money sum advance', 'scan pin') ||
  near(5, 'receive', 'money sum advance price rent') ||
  has('receive not-money', 'pressPay') ||
  has('receive', 'pin') ||
  has('receive', 'qr', 'money sum');

export const payToReceive = {
  code: 'pay_to_receive',
  message:
    'You never scan a code, approve a request or type your PIN to receive money. Each of those sends money from your account.',
  isIn: (message) => {
    const { inOrder } = message;
    return (
      (asksToAuthorise(message) && promisesMoney(message)) ||
      (inOrder(2, 'inOrderTo', 'receive', 'money refund') && inOrder(6, 'receive', 'demand')) ||
      inOrder(4, 'link', 'inOrderTo', 'receive', 'money sum advance refund')
    );
  },
};

const speaksOfSecret = ({ has, inClause, inOrder }) =>
  has('secret') ||
  (has('code', 'inbox arrived receive') && !has('scan qr')) ||
  inClause(4, 'inbox', 'arrived', 'number') ||
  inOrder(8, 'receive arrived', 'inbox', 'tell', 'number');

const SECRET = 'secret code number';
const ASKING = 'tell send need';

export const codeRequest = {
  code: 'code_request',
  message:
    'Asks for an OTP, PIN or card details. Whoever has them can empty your account or take it over. Nobody honest asks, not even Pakka.',
  isIn: (message) => {
    const { has, near, inOrder } = message;
    if (inOrder(2, 'until', 'secret') && has('not-send not-pay')) return true;
    if (!speaksOfSecret(message) || has('doorstep mine not-receive not-arrived not-need'))
      return false;
    if (near(8, ASKING, SECRET) || inOrder(12, SECRET, 'tell') || inOrder(6, SECRET, ASKING))
      return true;
    return near(3, 'what', 'secret code') && !has('not-tell not-send');
  },
};
