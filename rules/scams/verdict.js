import { formatPhone } from '../phone.js';

const inRegister = (code, identifier) => ({
  code,
  message: `${identifier} is in the fraud register, confirmed by our moderators. Do not pay.`,
});

/**
 * `{risk, signals}` from a text's scam `patterns`, and those of its identifiers that are `confirmed`.
 */
export const verdictOf = (patterns, confirmed) => {
  const dangers = [
    ...confirmed.phones.map((phone) => inRegister('confirmed_phone', formatPhone(phone))),
    ...confirmed.upiIds.map((upiId) => inRegister('confirmed_upi', upiId)),
  ];
  const signals = [...dangers, ...patterns];
  if (dangers.length > 0) return { risk: 'danger', signals };
  return { risk: patterns.length > 0 ? 'caution' : 'none', signals };
};
