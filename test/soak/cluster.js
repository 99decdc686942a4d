import { openDatabase } from '../../server/src/core/database.js';
import { createLog } from '../../server/src/core/log.js';
import { sql } from '../../server/src/core/sql.js';
import { setUpProduction } from '../support/production.js';

const NODE_NAME = 'pakka soak node';

/** Two production nodes on a scratch database, and the means to break them. */
export const startCluster = async () => {
  const production = await setUpProduction();
  const db = openDatabase(production.env.DATABASE_URL, createLog('silent'));
  const nodes = [];
  const crashes = [];

  const start = async (index) => {
    const node = await production.startNode({ PGAPPNAME: NODE_NAME });
    nodes[index] = node;
    node.ended.then(([code, signal]) => {
      if (nodes[index] !== node) return;
      nodes[index] = undefined;
      crashes.push(code ?? signal);
    });
  };
  const stop = async () => {
    await db.close();
    await production.stop();
  };
  await Promise.all([start(0), start(1)]).catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    ...production,
    db,
    crashes,
    stop,

    /** As a load balancer would answer: that node, or the other while it is down. */
    addressOf: (index) => (nodes[index] ?? nodes[1 - index]).url,

    killAndRestart: async (index) => {
      const { child, ended } = nodes[index];
      nodes[index] = undefined;
      child.kill('SIGKILL');
      await ended;
      await start(index);
    },

    /** Ends the nodes' connections to the scratch database. Gives how many. */
    cutConnections: async ({ sparingListeners = false } = {}) => {
      const cut = await db.rows(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${NODE_NAME}
          and not (${sparingListeners} and query ilike 'listen %')`);
      return cut.length;
    },
  };
};
