import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';
import type { App } from './app';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits for `shown`, then checks the page, or the part of it that `part` selects. */
export const audit = async (shown: Locator, part = 'html') => {
  await expect(shown).toBeVisible();
  // A toast that is still fading in would be short of contrast.
  await shown.page().clock.runFor(1000);
  const { violations } = await new AxeBuilder({ page: shown.page() })
    // There are no frames, so it need not open a second page to gather results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG)
    .include(part)
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`,
    ),
  );
  expect.soft(found, `violations beside ${shown}`).toEqual([]);
};

/** Checks the dialog with this title, and answers it. */
export const auditDialog = async (
  app: App,
  title: string,
  answer = 'Cancel',
) => {
  await audit(app.page.getByRole('dialog', { name: title }), '[role=dialog]');
  await app.answer(answer);
};
