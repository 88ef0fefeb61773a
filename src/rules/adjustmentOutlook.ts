import { t } from '../i18n';
import type { Format } from '../i18n/format';
import type { Day } from '../types/time';
import type { CardTotals } from '../types/views';
import { balanceText, unitsText } from './cardWording';
import { previewAdjustment, type LaterReason } from './forms/adjustment';
import { lossOf } from './worth';

/** What an adjustment would do, in words, as soon as its figure can be read. */
export const adjustmentOutlook = (
  figure: string,
  reason: LaterReason,
  card: CardTotals,
  today: Day,
  format: Format,
) => {
  const effect = previewAdjustment(figure, reason, card, format);
  if (!effect) return null;
  const after = { ...card, adjusted: card.adjusted + effect.units };
  switch (reason) {
    case 'matched':
      return t('adjustmentForm.correction', {
        amount: unitsText(card, effect.units, format),
      });
    case 'noShow':
      return t('form.afterwards', { balance: balanceText(after, format) });
    case 'closed': {
      const loss = lossOf(
        { ...after, closure: { ...effect, id: '', day: today } },
        today,
      );
      return t('adjustmentForm.loss', {
        amount: format.money(loss?.amount ?? 0, card.currency),
      });
    }
  }
};
