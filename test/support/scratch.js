import { randomUUID } from 'node:crypto';
import { devDatabaseUrl, siblingUrl } from '../../dev/database.js';

/** The address of a database that does not exist yet, on the development server. */
export const scratchDatabaseUrl = () =>
  siblingUrl(devDatabaseUrl(), `pakka_test_${randomUUID().slice(0, 8)}`);
