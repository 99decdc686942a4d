import { sql } from '../core/sql.js';

/** SQL for whether the confirmed register names `phone`, to go inside a statement that runs anyway. */
export const isInRegister = (phone) => sql`(
  exists (select from fraud_reports f where f.phone = ${phone} and f.status = 'confirmed') or
  exists (select from fraud_reports f where f.upi_phone = ${phone} and f.status = 'confirmed'))`;
