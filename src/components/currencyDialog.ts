import { CURRENCIES } from '../config/currencies';
import { t } from '../i18n';
import { sortBy } from '../utils/lists';
import { choiceDialog } from './choiceDialog';

export const currencyDialog = (selected: string) =>
  choiceDialog(t('fields.currency'), {
    selected,
    searchHint: t('settings.currencySearch'),
    choices: sortBy([...CURRENCIES.values()], ({ code }) =>
      code === selected ? '' : code,
    ).map(({ code, name }) => ({ value: code, label: code, detail: name })),
  });
