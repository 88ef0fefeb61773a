import { test as base, expect } from '@playwright/test';

/** Fails a test in which any page logs an error or throws one. */
export const test = base.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      context.on('console', message => {
        if (message.type() === 'error') errors.push(message.text());
      });
      context.on('weberror', thrown =>
        errors.push(String(thrown.error().stack || thrown.error())),
      );
      await runTest(errors);
      expect(errors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
