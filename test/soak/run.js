// npm run soak [-- SEED]
import { printTable } from '../../bench/harness/report.js';
import { FAULTS } from './faults.js';
import { soak } from './soak.js';

const [seed = '1'] = process.argv.slice(2);
const seconds = (ms) => `${(ms / 1000).toFixed(1)} s`;

const { rounds, figures, violations, refusals } = await soak({
  seed,
  users: 200,
  messages: 100_000,
  faults: 20,
  onRound: ({ fault, ms }, number) => console.error(`${number}. ${fault}: ${seconds(ms)}`),
});

printTable(
  `Soak with seed ${seed}, in ${seconds(performance.now())}`,
  ['Measure', 'Count'],
  Object.entries({ ...figures, ...violations }).map(([name, n]) => [name, n.toLocaleString('en')]),
);
printTable(
  'From each fault until every phone held every message of its round',
  ['Fault', 'Times', 'Longest'],
  Object.keys(FAULTS).map((name) => {
    const waits = rounds.filter(({ fault }) => fault === name).map(({ ms }) => ms);
    return [name, waits.length, seconds(Math.max(0, ...waits))];
  }),
);
for (const refusal of new Set(refusals)) console.error(`Refused: ${refusal}`);
process.exitCode = Object.values(violations).some(Boolean) ? 1 : 0;
