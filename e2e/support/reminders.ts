import { expect } from '@playwright/test';
import type { App } from './app';
import { pendingNotifications } from './phone';

// Swedish writes a time as "2027-03-02 12:00".
const { format } = new Intl.DateTimeFormat('sv', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Checks the pending notifications, each written as its local time and its title. */
export const expectPending = ({ page }: App) =>
  expect.poll(async () =>
    (await pendingNotifications(page)).map(
      ({ at, title }) => `${format(at)} ${title}`,
    ),
  );

/** Wide enough for the dev panel, which fires notifications. */
export const WITH_PANEL = { viewport: { width: 1000, height: 900 } };

export const tapNotification = (app: App, title: string) =>
  app.row(`Fire: ${title}`).click();
