export const agreement = ({ extraClauses }) => ({
  recitals: [
    'The Licensor is lawfully entitled to the Premises, and to permit their use by another.',
    'The Licensee has asked to live in the Premises for a limited time, and the Licensor has agreed to this by way of leave and licence, on the terms that follow.',
  ],
  clauses: extraClauses.map((text) => ({ title: 'Also agreed', text })),
});
