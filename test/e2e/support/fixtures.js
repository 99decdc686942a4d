import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer.js';

export const WEB_DIR = fileURLToPath(new URL('../../../web/dist', import.meta.url));

// The browser itself logs every refused or failed call, and tests make those on purpose.
const BROWSERS_OWN = /^(Failed to load resource|WebSocket connection to)/;

const storeSignInOnce = (signIn) => {
  if (window !== window.top || localStorage.getItem('test/opened')) return;
  localStorage.setItem('test/opened', 'yes');
  sessionStorage.setItem('pakka/sign-in', JSON.stringify(signIn));
};

export const test = base.extend({
  /** A server of the test's own, on a scratch database, that also serves the browser build. */
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const server = await startTestServer({ webDir: WEB_DIR });
    await use(server);
    await server.stop();
  },

  /**
   * `openApp(person, path, contextOptions)` gives a page on a device of its own, signed in as
   * `person` unless that is null. An error in any page's console fails the test.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const errors = [];

    await use(async (person, path = '/', options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      if (person) {
        const tokens = await server.db.transaction((tx) =>
          server.parts.sessions.begin(tx, person.id),
        );
        await page.addInitScript(storeSignInOnce, { ...tokens, userId: person.id });
      }
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !BROWSERS_OWN.test(message.text()))
          errors.push(message.text());
      });
      await page.goto(server.url + path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
