import type { App } from './app';
import { audit, auditDialog } from './axe';
import { attachPhotos } from './files';
import { setParameter } from './phone';
import { chooseUnderMore, LASHES, NAILS, startWith } from './steps';

const listAndCardForm = async (app: App) => {
  await app.open('sample=demo');
  await app.tap('Check in, Juniper Nail Bar');
  await audit(app.button('Undo'));
  await app.goTo('Expired / Used up');
  await audit(app.row('Copper Comb'));
  await app.goTo('Archived');
  await app.row('Marlowe').click();
  await audit(app.button('Buy again'));
  await app.tap('Unarchive');
  await auditDialog(app, 'Open this card again?');
  await app.tap('Back');

  await app.tap('Add card');
  await app.fill({ ...LASHES, Store: '', 'Face value': '120' });
  await app.tap('Save');
  await audit(app.errorAt('Store'));
  await app.tap('Currency');
  await auditDialog(app, 'Currency');
  await app.tap('Opening date');
  await auditDialog(app, 'Opening date');
  await app.tap('Back');
  await auditDialog(app, 'Discard your changes?');
};

const detailAndItsForms = async (app: App) => {
  await app.open('sample=demo');
  await app.row('Otter Lane').click();
  await audit(app.row('Visit').first());
  await app.tap('Archive');
  await auditDialog(app, 'Cancel its bookings too?');
  await app.tap('Delete');
  await auditDialog(app, 'Delete this card?');
  await app.tap('Top up');
  await audit(app.heading('Top up'));
  await app.tap('Back');

  await app.tap('More');
  await auditDialog(app, 'More', 'Pause');
  await audit(app.heading('Pause card'));
  await app.tap('Back');
  await chooseUnderMore(app, 'Close with a refund');
  await app.fill({ Refund: '10' });
  await audit(app.text('Counted as lost'));
};

const visitAndPhotos = async (app: App) => {
  await startWith(app, NAILS);
  await app.tap('Log visit');
  await app.radio('3 stars').click();
  await attachPhotos(app, 2);
  await setParameter(app.page, 'camera', 'denied');
  await app.tap('Take photo');
  await app.fill({ Date: '2027-03-09', 'Visits used': '12' });
  await audit(app.button('Open settings'));
  await app.tap('Save');
  await auditDialog(app, 'That is in the future');
  await app.fill({ Date: '2027-02-09' });
  await app.tap('Save');
  await auditDialog(app, 'before the card was opened', 'Move opening date');
  await auditDialog(app, 'Are you sure?', 'Log anyway');

  await app.heading('History').waitFor();
  await app.tap('Photo 1');
  await audit(app.heading('Photo 1 of 2'));
  await app.tap('Delete');
  await auditDialog(app, 'Delete this photo?');
  await app.tap('Back');
  await app.row('Visit').click();
  await app.heading('Edit visit').waitFor();
  await app.tap('Delete');
  await auditDialog(app, 'Delete this entry?');
};

export const CARD_TOURS = {
  'the list of cards and the card form': listAndCardForm,
  'a card’s detail and its forms': detailAndItsForms,
  'a visit and its photos': visitAndPhotos,
};
