import type { Page } from '@playwright/test';
import type { Parameter } from '../../dev/browser/address';
import type { NotifierState } from '../../dev/standIns/notifier';

/** Changes a parameter without a reload, as the dev panel does. '' clears it. */
export const setParameter = (page: Page, name: Parameter, value: string) => {
  const address = new URL(page.url());
  address.searchParams.set(name, value);
  return page.evaluate(href => {
    history.replaceState(null, '', href);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address.href);
};

/** As when the user comes back from another app. */
export const comeToFront = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** The soonest first. */
export const pendingNotifications = (page: Page) =>
  page.evaluate(() => {
    const { scheduled = [] }: Partial<NotifierState> = JSON.parse(
      localStorage.getItem('stampwell.dev.notifier') ?? '{}',
    );
    return scheduled
      .filter(({ at }) => at > Date.now())
      .sort((a, b) => a.at - b.at);
  });
