import { rupeesInWords } from '../../../rules/amountWords.js';
import { isInMaharashtra, stampDutyEstimate } from '../../../rules/maharashtra.js';
import { formatRupees } from '../../../rules/money.js';
import { counted } from '../../../rules/text.js';
import { rich } from './markup.js';

const amount = (rupees) =>
  rich`<strong>${formatRupees(rupees)}</strong> (${rupeesInWords(rupees)})`;

const months = (count) => rich`<strong>${counted(count, 'month')}</strong>`;

const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' };
const date = (iso) =>
  rich`<strong>${new Date(iso).toLocaleDateString('en-GB', LONG_DATE)}</strong>`;

const depositClause = ({ deposit }) =>
  deposit === 0
    ? 'No security deposit is payable.'
    : rich`On or before the first day of the term, the Licensee shall pay a refundable, interest-free security deposit of ${amount(deposit)}. The Licensor shall refund it when the Premises are handed back, less only unpaid dues and the reasonable cost of repairing damage beyond normal wear and tear, each itemised in writing.`;

const lockInClause = ({ lockInMonths }) =>
  lockInMonths === 0
    ? 'There is no lock-in period.'
    : rich`There is a lock-in period of ${months(lockInMonths)} from the first day of the term. Neither party may end this agreement within it, except for a breach by the other.`;

const noticeClause = ({ noticeMonths, lockInMonths }) => {
  const who = lockInMonths === 0 ? 'Either party' : 'Subject to the lock-in period, either party';
  return noticeMonths === 0
    ? `${who} may end this agreement by telling the other in writing. No notice period applies.`
    : rich`${who} may end this agreement by giving the other written notice of ${months(noticeMonths)}.`;
};

const registrationClause = (fields) =>
  isInMaharashtra(fields)
    ? rich`In Maharashtra a Leave and License agreement must be registered, even if it is for 11 months or less. The Licensor shall have this agreement stamped and registered, and the parties shall share the cost equally. The stamp duty is estimated at <strong>${formatRupees(stampDutyEstimate(fields))}</strong>, apart from the registration fee; the parties shall confirm it with the registration department.`
    : 'The parties shall have this agreement stamped, and registered where the law of the State requires it, and shall share the cost equally.';

/** The clauses of every agreement, by title, in order. */
export const standardClauses = (fields) => ({
  'Licence and term': rich`The Licensor permits the Licensee to use and occupy the Premises for ${months(fields.termMonths)}, from ${date(fields.startDate)} to ${date(fields.endDate)}, both days included. The term may be renewed only by a new agreement in writing.`,
  'Licence fee': rich`The Licensee shall pay a licence fee (rent) of ${amount(fields.rent)} a month, in advance, within the first five days of each month of the term. The Licensor shall give a receipt on request.`,
  'Security deposit': depositClause(fields),
  'Utilities and outgoings':
    'The Licensee shall pay for the electricity, water, gas and internet used at the Premises during the term. The Licensor shall pay the property tax and the charges of the housing society.',
  Use: 'The Licensee shall use the Premises only as a home, keep them clean and in good order, follow the rules of the housing society, and do nothing there that is unlawful or a nuisance to neighbours.',
  Repairs:
    'The Licensee shall see to minor day-to-day repairs. The Licensor shall carry out structural and other major repairs within a reasonable time of being told of them.',
  Alterations:
    'The Licensee shall make no structural or permanent alteration to the Premises without the written consent of the Licensor.',
  'No tenancy or subletting':
    'This agreement grants a licence only. It creates no tenancy, lease or other interest in the Premises, which remain in the legal possession of the Licensor. The Licensee shall not sublet, assign or part with them.',
  Inspection:
    'The Licensor, or a person whom the Licensor authorises, may inspect the Premises at a reasonable hour, after telling the Licensee at least a day before.',
  'Lock-in': lockInClause(fields),
  Notice: noticeClause(fields),
  Breach:
    'If a party breaks this agreement and does not put it right within fifteen days of being asked to in writing, the other party may end the agreement at once.',
  'Handing back':
    'When this agreement ends, the Licensee shall remove all belongings and hand back the Premises vacant, with all keys and fittings, in the condition in which they were received, apart from normal wear and tear.',
  'Stamp duty and registration': registrationClause(fields),
  'Governing law':
    'This agreement is governed by the laws of India. The courts of the place where the Premises are situated have jurisdiction.',
});
