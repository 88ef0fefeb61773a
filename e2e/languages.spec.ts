import es from '../src/i18n/es';
import hi from '../src/i18n/hi';
import zh from '../src/i18n/zh';
import { expect, test } from './support/appTest';
import { expectPending } from './support/reminders';

const LANGUAGES = [
  { name: '简体中文', words: zh, fifthOfMarch: '3月5日' },
  { name: 'Español', words: es, fifthOfMarch: /5 (de )?mar/ },
  { name: 'हिन्दी', words: hi, fifthOfMarch: '5 मार्च' },
];

test('a chosen language reaches the screens, the dates and the reminders', async ({
  app,
}) => {
  await app.open('sample=demo');
  await app.goTo('Settings');
  await app.row('Language').click();
  for (const { name, words, fifthOfMarch } of LANGUAGES) {
    await app.radio(name).click();
    await app.tap(words.common.back);
    await app.goTo(words.tabs.Cards);
    await expect(app.row('Juniper')).toContainText(words.flags.runningLow);
    await expect(app.heading(words.categories.nails)).toBeVisible();
    await app.goTo(words.tabs.Bookings);
    await expect(app.row('Juniper')).toContainText(fifthOfMarch);
    const title = words.notifications.suggestion
      .replace('{{service}}', 'Gel manicure')
      .replace('{{store}}', 'Juniper Nail Bar');
    await expectPending(app).toContain(`2027-03-05 10:00 ${title}`);
    await app.goTo(words.tabs.Settings);
    await app.row(`${words.settings.language} ${name}`).click();
  }

  await app.restart();
  await expect(app.heading(hi.tabs.Cards)).toBeVisible();
});

test.describe('on a Mexican phone', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish and in pesos', async ({ app }) => {
    await app.open();
    await app.tap(es.cards.add);
    await expect(app.button(es.fields.currency)).toContainText('MXN');
    await app.tap(es.common.save);
    await expect(app.errorAt(es.fields.storeName)).toHaveText(
      es.invalid.required,
    );
  });
});
