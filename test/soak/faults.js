import { setTimeout as sleep } from 'node:timers/promises';

/** Each breaks something, and resolves once it has stopped doing so. */
export const FAULTS = {
  'A node is killed': (cluster, random) => cluster.killAndRestart(random.int(0, 1)),

  'Every database connection is cut': (cluster) => cluster.cutConnections(),

  // With the listeners spared, only a gap or a failed statement shows that an event was lost.
  'Working connections are cut five times': async (cluster, random) => {
    for (let cuts = 0; cuts < 5; cuts += 1) {
      await cluster.cutConnections({ sparingListeners: true });
      await sleep(random.int(20, 200));
    }
  },

  'The gateways fail': async ({ gateways }, random) => {
    gateways.isDown = true;
    await sleep(random.int(1000, 2500));
    gateways.isDown = false;
  },
};
