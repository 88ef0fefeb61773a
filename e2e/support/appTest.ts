import { App } from './app';
import { test as base } from './test';

/** Unless a test sets `now`, it starts at noon in New York on Tuesday 2 March 2027. */
export const test = base.extend<{ now: string; app: App }>({
  now: ['2027-03-02T12:00-05:00', { option: true }],
  app: async ({ page, now }, runTest) => {
    await page.clock.install({ time: now });
    await runTest(new App(page));
  },
});

export { expect } from './test';
