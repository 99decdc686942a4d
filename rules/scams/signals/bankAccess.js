const MONEY = 'money sum advance refund';

const asksToAuthorise = ({ has, near, inOrder }) =>
  (has('scan') && !near(3, 'scan', 'paperwork')) ||
  has('pin secret', 'enter approve') ||
  near(3, 'pin', 'need') ||
  has('pressPay') ||
  ((has('approve', 'request') || (near(2, 'approve', 'wallet') && has('money'))) &&
    !has('doorstep gate dues')) ||
  (has('link', 'money advance refund', 'receive credit') && !has('details paperwork')) ||
  // "Send me your QR" is how someone honest pays.
  (inOrder(8, 'qr', 'receive credit') &&
    !near(3, 'qr', 'send tell') &&
    !inOrder(1, 'your', 'qr') &&
    !has('not-scan'));

const promisesMoney = ({ has, near, inOrder }) =>
  has('credit refund') ||
  (has('offer rentOffer') && !has('demand')) ||
  (inOrder(10, 'arrived', MONEY, 'scan pin approve') && !has('demand rentDemand')) ||
  near(5, 'receive', `${MONEY} price rent`) ||
  has('receive not-money', 'pressPay pin') ||
  has('receive', 'trial') ||
  has('approve', 'pin') ||
  inOrder(3, 'receive', 'request', 'self', 'arrived') ||
  (has('receive stuck', MONEY) && !has('demand rentDemand'));

/** "Scan and pay" hides nothing. */
const saysItPays = ({ has, inClause }) =>
  (inClause(3, 'scan link', 'pay') || inClause(1, 'scan', 'andThen', 'send')) &&
  !has('pin trial doubled');

/** "Send 5 and you get 10", "pay the tax to release it". */
const asksToPayForMoney = ({ has, inOrder }) =>
  has('demand') &&
  !has('rent dues') &&
  (inOrder(2, 'inOrderTo', 'receive', 'money refund') ||
    (has('doubled again trial') && inOrder(12, 'demand', 'refund credit')) ||
    has('stuck', 'money refund', 'receive credit refund fee then') ||
    inOrder(3, 'demand', 'sum', 'receive refund', 'sum doubled') ||
    inOrder(3, 'sum', 'demand', 'sum doubled', 'receive refund'));

export const payToReceive = {
  code: 'pay_to_receive',
  message:
    'You never scan a code, approve a request or type your PIN to receive money. Each of those sends money from your account.',
  isIn: (message) =>
    (asksToAuthorise(message) && promisesMoney(message) && !saysItPays(message)) ||
    asksToPayForMoney(message),
};

const speaksOfSecret = ({ has, near, inClause, inOrder }) =>
  has('secret') ||
  (has('code', 'inbox arrived receive') && !has('scan qr')) ||
  inClause(2, 'tell send', 'me', 'code') ||
  (near(2, 'pin', 'tell') && !has('address')) ||
  inClause(4, 'inbox', 'arrived', 'number') ||
  inClause(3, 'number', 'inbox', 'arrived') ||
  inClause(4, 'inbox', 'number', 'arrived') ||
  (near(4, 'receive arrived', 'inbox') &&
    inOrder(3, 'tell what', 'number') &&
    !inOrder(1, 'your', 'number'));

/** A code for the guard or a delivery, one that the writer gives, or advice to keep it. */
const isHarmless = ({ has, near, inOrder }) =>
  has('doorstep mine') ||
  has('enter', 'not-receive') ||
  inOrder(8, 'secret code', 'figure') ||
  (has('gate tradesman not-tell') && !near(3, 'tell send', 'me toMe'));

const SECRET = 'secret code number pin';
const ASKING = 'tell send';

export const codeRequest = {
  code: 'code_request',
  message:
    'Asks for an OTP, PIN or card details. Whoever has them can empty your account or take it over. Nobody honest asks, not even Pakka.',
  isIn: (message) => {
    const { has, near, inOrder } = message;
    if (near(2, 'until withoutThat', 'secret') && has('not-send not-pay not-money not-hold'))
      return true;
    if (!speaksOfSecret(message) || isHarmless(message)) return false;
    if (near(4, 'secret code', 'not-receive not-arrived not-need')) return false;
    if (near(8, ASKING, SECRET) || inOrder(12, SECRET, 'tell') || inOrder(8, SECRET, ASKING))
      return true;
    return (
      (near(3, 'what', SECRET) ||
        (inOrder(2, 'secret', 'urgent') && !has('self arrived selfAfter')) ||
        near(4, 'need', SECRET)) &&
      !has('not-tell not-send')
    );
  },
};
