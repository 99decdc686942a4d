import { once } from 'node:events';
import { agreement } from './answers/agreement.js';
import { estimate } from './answers/estimate.js';
import { moderate } from './answers/moderate.js';

export const AI_MODES = ['pass', 'flag', 'error', 'hang'];

// A fixed answer for each task, by the task's name.
const ANSWERS = { agreement, estimate, moderate };

export const createAiStandIn = () => {
  const ai = {
    mode: 'pass',
    /** The name of each task that was asked. */
    asked: [],

    complete: async (task, input, signal) => {
      const { mode } = ai;
      ai.asked.push(task.name);
      if (mode === 'hang') await once(signal, 'abort');
      if (mode === 'hang' || mode === 'error') throw new Error('The AI stand-in was told to fail');
      return ANSWERS[task.name](input, mode);
    },
  };
  return ai;
};
