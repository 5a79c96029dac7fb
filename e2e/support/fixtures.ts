import { test as base, expect } from '@playwright/test';

import { ApiUser } from './ApiUser';
import { AppPage } from './AppPage';

const FOREIGN_MESSAGES = [
  // Chromium logs every failed request, including those that a test causes.
  /^Failed to load resource/,
  // The browser has no native animation driver.
  /`useNativeDriver` is not supported/,
];

interface Fixtures {
  app: AppPage;
  user: ApiUser;
  /** Console output that the test causes on purpose. */
  expectedConsoleMessages: RegExp | null;
}

export const test = base.extend<Fixtures>({
  expectedConsoleMessages: [null, { option: true }],

  user: async ({ request }, provide) => provide(await ApiUser.signUp(request)),

  // Any other console error or warning, and any uncaught exception, fails the test.
  app: async ({ page, expectedConsoleMessages }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(String(error.stack)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    const app = new AppPage(page);

    await provide(app);

    await app.network.stopIntercepting();
    const isAllowed = (text: string) =>
      [...FOREIGN_MESSAGES, expectedConsoleMessages].some(pattern =>
        pattern?.test(text),
      );
    expect(problems.filter(text => !isAllowed(text))).toEqual([]);
  },
});

export { expect };
