import { expect, type Locator, type Page } from '@playwright/test';
import { setDate, setTime, startingWith } from './fields';

/** What to enter in a form, by label. */
export type Fields = Record<string, string>;

const PICKERS = ['Card', 'Category', 'Kind', 'Reminder', 'Unit'];

/** The app as a screen reader meets it. */
export class App {
  readonly dialog: Locator;
  readonly toast: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
    this.toast = page.getByRole('status');
  }

  /** A name may go on after a comma, to say what the button is about. */
  button(label: string, within: Page | Locator = this.page) {
    const name = new RegExp(`${startingWith(label).source}($|,)`);
    return within.getByRole('button', { name });
  }

  /** A row of a list, by the words that it starts with. */
  row(start: string) {
    return this.page.getByRole('button', { name: startingWith(start) });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  picker(name: string) {
    return this.page.getByRole('combobox', { name, exact: true });
  }

  radio(start: string) {
    return this.page.getByRole('radio', { name: startingWith(start) });
  }

  toggle(name: string) {
    return this.page.getByRole('switch', { name });
  }

  heading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Only on the screen in front: those behind it stay in the page. */
  text(words: string | RegExp, exact = false) {
    return this.page
      .getByText(words, { exact })
      .and(this.page.locator(':visible:not([aria-hidden=true] *, aside *)'));
  }

  /** A label with whatever it labels: a figure, a chart, or a field and its error. */
  labelled(label: string) {
    return this.text(label, true).locator('..');
  }

  errorAt(label: string) {
    return this.labelled(label).locator('..').getByRole('alert');
  }

  async open(parameters = '') {
    await this.page.goto(`/?${parameters}`);
    await this.page.getByRole('tab').first().waitFor();
  }

  async restart() {
    await this.page.reload();
    await this.page.getByRole('tab').first().waitFor();
  }

  tap(label: string) {
    return this.button(label).click();
  }

  answer(label: string) {
    return this.button(label, this.dialog).click();
  }

  async goTo(...tabs: string[]) {
    for (const name of tabs) {
      await this.page.getByRole('tab', { name, exact: true }).click();
    }
  }

  async fill(fields: Fields) {
    for (const [label, value] of Object.entries(fields)) {
      if (PICKERS.includes(label)) {
        await this.picker(label).selectOption({ label: value });
      } else if (label === 'Currency') await this.chooseCurrency(value);
      else if (label === 'Time') await setTime(this.page, value);
      else if (/(date|day)$/i.test(label)) {
        await setDate(this.page, label, value);
      } else await this.field(label).fill(value);
    }
  }

  /** Fills the form in, saves it, and waits for it to close. */
  async save(fields: Fields = {}) {
    await this.fill(fields);
    await this.tap('Save');
    await expect(this.button('Save')).toBeHidden();
  }

  /** Drags sideways from the middle: to the left if the distance is negative. */
  async swipe(target: Locator, distance: number) {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) throw new Error('There is nothing to swipe');
    const { mouse } = this.page;
    await mouse.down();
    await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, {
      steps: 8,
    });
    await mouse.up();
  }

  /** Turns the wheel where the mouse is, until a long list has drawn the row. */
  async scrollDownTo(row: Locator) {
    await expect(async () => {
      await this.page.mouse.wheel(0, 1500);
      expect(await row.count()).toBe(1);
    }).toPass({ intervals: [100] });
  }

  private async chooseCurrency(code: string) {
    await this.row('Currency').click();
    await this.dialog.getByRole('textbox', { name: 'Search' }).fill(code);
    await this.radio(code).click();
  }
}
