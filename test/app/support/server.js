import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts serverProcess.js. `ask(errand)` gives the result of one of its errands. */
export const startServer = async () => {
  const child = fork(require.resolve('./serverProcess'));
  const exit = once(child, 'exit');
  const nextReply = async () => {
    const [reply] = await Promise.race([once(child, 'message'), exit]);
    if (!child.connected) throw new Error('The test server stopped. Its error is printed above.');
    return reply;
  };

  return {
    url: await nextReply(),
    ask: (errand) => {
      child.send(errand);
      return nextReply();
    },
    stop: () => {
      if (child.connected) child.disconnect();
      return exit;
    },
  };
};
