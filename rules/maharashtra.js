// Maharashtra's rules for a Leave and License agreement, as secondary sources give them.
import { asciiDigits } from './text.js';

/** 0.25% of all the rent and of a tenth of the deposit for each year or part, in whole rupees. */
export const stampDutyEstimate = ({ rent, deposit, termMonths }) =>
  Math.round((10 * rent * termMonths + deposit * Math.ceil(termMonths / 12)) / 4000);

// Only an address's end says where it is: "Old Mumbai Highway" is in Hyderabad.
const COUNTRY_AT_END = /[\s,.-]*(india|भारत)?[\s.]*$/i;
const PIN_AT_END = /\b([1-9]\d\d) ?\d{3}$/;
// 400 to 445, but for Goa's 403.
const STATE_PIN = /^(?!403)4[0-4]/;
const PLACE_AT_END =
  /(maharashtra|महाराष्ट्र|मुंबई|पुणे|ठाणे|नागपूर|नाशिक|\b(mh|mumbai|bombay|pune|thane|nagpur|nashik|chinchwad|kolhapur|solapur|sambhajinagar))$/i;

/** Whether an address is in Maharashtra, or undefined if it does not say. */
const addressIsInMaharashtra = (address) => {
  const text = asciiDigits(address).replace(COUNTRY_AT_END, '');
  const [, pinStart] = PIN_AT_END.exec(text) ?? [];
  if (pinStart) return STATE_PIN.test(pinStart);
  return PLACE_AT_END.test(text) || undefined;
};

/** The user's own answer counts before what the address suggests. */
export const isInMaharashtra = ({ inMaharashtra, address }) =>
  inMaharashtra ?? addressIsInMaharashtra(address);
