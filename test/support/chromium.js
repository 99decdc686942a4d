import which from 'which';

/** Launch options for the machine's own Chromium: the one that CHROMIUM names, or `chromium`. */
export const chromiumOptions = () => ({
  executablePath: which.sync(process.env.CHROMIUM || 'chromium'),
  args: ['--disable-gpu'],
});
