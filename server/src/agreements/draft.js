import { standardClauses } from './clauses.js';
import { disclaimer, rich } from './markup.js';

const BLANK = '_'.repeat(26);

const clauseItem = ({ title, text, ownWords }) => rich`
  <li>
    <p><strong>${title}.</strong> ${text}</p>
    ${ownWords ? rich`<p>In the words of the parties, which prevail: <em>${ownWords}</em></p>` : ''}
  </li>`;

const extraTerms = (clauses, firstNumber) => rich`
  <h2>Additional terms</h2>
  <p>Where these differ from the terms above, these apply.</p>
  <ol start="${firstNumber}">${clauses.map(clauseItem)}</ol>`;

const signature = (role, name) => rich`
  <h3>${role}</h3>
  <p>Name: ${name}<br /><br />Signature: ${BLANK}</p>`;

const witness = (number) => signature(`Witness ${number}`, `${BLANK}\n\nAddress: ${BLANK}`);

/** The whole agreement, as HTML. Only `recitals` and `clauses` come from the model. */
export const draftBody = (fields, { recitals, clauses }) => {
  const { licensorName, licenseeName, address } = fields;
  const standard = Object.entries(standardClauses(fields));

  return rich`
    <h1>Leave and License Agreement</h1>
    ${disclaimer}
    <p>This agreement is made between <strong>${licensorName}</strong> (“the Licensor”) and <strong>${licenseeName}</strong> (“the Licensee”), for the home at <strong>${address}</strong> (“the Premises”), on the date on which they sign it below.</p>
    <h2>Recitals</h2>
    ${recitals.map((recital) => rich`<p>${recital}</p>`)}
    <h2>Agreed terms</h2>
    <ol>${standard.map(([title, text]) => clauseItem({ title, text }))}</ol>
    ${clauses.length > 0 ? extraTerms(clauses, standard.length + 1) : ''}
    <h2>Schedule of the Premises</h2>
    <ul>
      <li><p>Address: ${address}</p></li>
      <li><p>Included: the fixtures and fittings there on the first day of the term, and any furniture on a list that both parties sign.</p></li>
    </ul>
    <h2>Signatures</h2>
    <p>The parties have read and understood this agreement, and sign it before two witnesses.<br /><br />
      Place: ${BLANK}<br /><br />Date: ${BLANK}</p>
    ${signature('Licensor', licensorName)}
    ${signature('Licensee', licenseeName)}
    ${[1, 2].map(witness)}`.markup;
};
