import { Piscina } from 'piscina';

/** One thread, started when it is needed, that runs the function `name` of the module at `url`. */
export const spareThread = (url, name, options) =>
  new Piscina({ filename: url.href, name, minThreads: 0, maxThreads: 1, ...options })
    // Unheard, the death of a thread with no work in hand would end the process.
    .on('error', () => {});
