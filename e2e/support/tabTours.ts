import type { App } from './app';
import { audit, auditDialog } from './axe';
import { chooseFiles, receipts } from './files';
import { setParameter } from './phone';
import { switchAwayAndBack } from './steps';

const freshInstall = async (app: App) => {
  const { page } = app;
  await page.goto('/?fail=sql.open');
  await audit(app.heading('Your data could not be opened'));
  await setParameter(page, 'fail', '');
  await app.tap('Try again');
  await audit(app.heading('No cards yet'));
  await app.tap('Restore a backup');
  await auditDialog(app, 'Where is your backup?');
  await app.goTo('Bookings');
  await audit(app.heading('Nothing booked'));
  await app.tap('New booking');
  await auditDialog(app, 'No active cards');
  await app.goTo('Stats');
  await audit(app.heading('Log visits to see statistics'));

  await app.goTo('Settings');
  await app.toggle('App lock').click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await setParameter(page, 'unlock', 'refused');
  await switchAwayAndBack(app);
  await audit(app.heading('Stampwell is locked'));
};

const bookingsAndStats = async (app: App) => {
  await app.open('sample=demo&notifications=denied');
  await app.goTo('Bookings');
  await audit(app.row('Fern & Feather'));
  await app.tap('I missed it, Ironbark Fitness');
  await app.row('Fern & Feather').click();
  await audit(app.heading('Edit booking'));
  await app.tap('Delete');
  await auditDialog(app, 'Delete this booking?');
  await app.save({ Date: '2027-03-02' });
  await app.tap('I missed it, Fern & Feather');
  await auditDialog(app, 'Did the store charge you?');

  await app.tap('New booking');
  await app.toggle('Repeat weekly').click();
  await app.fill({ Reminder: 'Custom', Unit: 'Days' });
  await audit(app.text('The reminder time has already passed'));
  await app.save();
  await app.goTo('Past');
  await audit(app.row('Halcyon'));
  await app.goTo('Stats', 'Year');
  await audit(app.heading('Paid by month'));
};

const settings = async (app: App) => {
  await app.open();
  await app.goTo('Settings');
  await audit(app.heading('Settings'));
  for (const title of ['Theme', 'Lead time']) {
    await app.row(title).click();
    await auditDialog(app, title);
  }
  for (const title of ['Language', 'About']) {
    await app.row(title).click();
    await audit(app.heading(title));
    await app.tap('Back');
  }
};

const backupAndImport = async (app: App) => {
  await app.open('sample=demo&cloud=offline');
  await app.goTo('Settings');
  await app.row('Back up now').click();
  await auditDialog(app, 'The backup did not finish', 'Close');
  await setParameter(app.page, 'cloud', '');
  await app.row('Back up now').click();
  await audit(app.row('Back up now Last backup'));
  await app.row('Delete all data').click();
  await auditDialog(app, 'Delete all data?', 'Delete');
  await app.row('Back up now No backup yet').waitFor();

  await chooseFiles(app, 'Import spreadsheet', receipts(1));
  await audit(app.heading('This file cannot be imported'));
  await chooseFiles(app, 'Choose another file', 'docs/sample-cards.csv');
  await audit(app.button('Import 3 cards'));
  await app.tap('Import 3 cards');
  await app.goTo('Settings');
  await app.row('Back up now').click();
  await auditDialog(app, 'Replace the cloud backup?');
  await app.row('Restore From').click();
  await auditDialog(app, 'Restore this backup?');
};

export const TAB_TOURS = {
  'a failed start, the empty states and the lock': freshInstall,
  'bookings and stats': bookingsAndStats,
  settings,
  'backup and import': backupAndImport,
};
