import { t } from '../../i18n';
import type { Format } from '../../i18n/format';
import type { CardKind, TopUp } from '../../types/records';
import type { Term } from '../../types/views';
import { sharedDays } from '../../utils/days';
import { refusalAt } from '../../utils/refusal';
import { day, required, unused } from './fields';

export const termFields = (kind: CardKind) => {
  const end = kind === 'period' ? required(day) : unused;
  return { termStart: end, termEnd: end };
};

/** Refuses a term that runs backwards or shares a day with another. */
export const checkTerm = (
  { termStart, termEnd }: Pick<TopUp, 'termStart' | 'termEnd'>,
  others: Term[],
  format: Format,
) => {
  if (!termStart || !termEnd) return;
  if (termEnd <= termStart)
    throw refusalAt('termEnd', t('invalid.endBeforeStart'));
  const term = { firstDay: termStart, lastDay: termEnd };
  const clash = others.find(other => sharedDays(other, term) > 0);
  if (clash) {
    throw refusalAt('termStart', t('invalid.termsOverlap', format.ends(clash)));
  }
};
