import { startProduction } from './production.js';

try {
  await startProduction();
} catch (error) {
  console.error(`Pakka could not start: ${error.message || error.code}`);
  process.exit(1);
}
