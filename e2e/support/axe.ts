import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { App } from './app';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const violationsIn = async (page: Page, part: string) => {
  const { violations } = await new AxeBuilder({ page })
    // There are no frames, so it need not open a second page to gather results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG)
    .include(part)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`,
    ),
  );
};

/** Waits for `shown`, then checks the page, or the part of it that `part` selects. */
export const audit = (shown: Locator, part = 'html') =>
  // It looks again because a toast is short of contrast while it fades.
  expect(async () => {
    await expect(shown).toBeVisible();
    expect(await violationsIn(shown.page(), part), `beside ${shown}`).toEqual(
      [],
    );
  }).toPass({ timeout: 30_000 });

/** Checks the dialog with this title, and answers it. */
export const auditDialog = async (
  app: App,
  title: string,
  answer = 'Cancel',
) => {
  await audit(app.page.getByRole('dialog', { name: title }), '[role=dialog]');
  await app.answer(answer);
};
