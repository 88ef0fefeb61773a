import { t } from '../../i18n';
import type { Format } from '../../i18n/format';
import type { Card } from '../../types/records';
import type { Day } from '../../types/time';
import type { CardTotals } from '../../types/views';
import { refusalAt, type Remedy } from '../../utils/refusal';

export const checkNotClosed = (card: CardTotals, field: string) => {
  if (card.closure) throw refusalAt(field, t('invalid.closed'));
};

/** Refuses an entry that is dated before its card was opened. */
export const checkOpenedBy = (
  card: Pick<Card, 'openedAt'>,
  entry: { field: string; day: Day; remedy?: Remedy },
  format: Format,
) => {
  if (entry.day >= card.openedAt) return;
  const message = t('invalid.beforeOpening', {
    day: format.day(card.openedAt),
  });
  throw refusalAt(entry.field, message, entry.remedy);
};
