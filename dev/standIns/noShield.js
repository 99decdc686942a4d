import { sql } from '../../server/src/core/sql.js';

/** A scam shield that checks nothing, so that the benchmark can tell the real one's cost. */
export const noShieldTopic = () => ({
  service: { isInRegister: () => sql`false`, withVerdicts: (db, readerId, messages) => messages },
});
