import { t } from '../i18n';
import { CATEGORIES, type Card } from '../types/records';
import { matchKey } from '../utils/text';

export type Categorised = Pick<Card, 'category' | 'customCategory'>;

/** Sorts the built-in categories in their order, then custom ones by name, then Other. */
export const categoryKey = ({ category, customCategory }: Categorised) =>
  CATEGORIES.indexOf(category) +
  (customCategory ? `:${matchKey(customCategory)}` : '~');

export const categoryName = ({ category, customCategory }: Categorised) =>
  customCategory ?? t(`categories.${category}`);
