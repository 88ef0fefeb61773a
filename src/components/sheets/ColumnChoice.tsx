import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OpenSheet } from '../../hooks/useSheetPreview';
import { FIELDS, labelOf, type Field } from '../../sheets/fields';
import { fieldOf } from '../../sheets/preview';
import { excerpt } from '../../sheets/row';
import type { Column } from '../../sheets/table';
import Select from '../Select';
import Surface from '../Surface';
import Text from '../Text';

interface Props {
  column: Column;
  sheet: OpenSheet;
}

const ColumnChoice = ({ column, sheet: { choices, choose } }: Props) => {
  const { t } = useTranslation();
  const { index, heading, example } = column;
  const name =
    excerpt(heading) || t('sheets.unnamedColumn', { number: index + 1 });
  return (
    <Surface>
      <View>
        <Text variant="title">{name}</Text>
        <Text variant="detail" colour="quiet">
          {t('sheets.columnExample', { text: excerpt(example) })}
        </Text>
      </View>
      <Select<Field | 'none'>
        label={name}
        choices={[
          { value: 'none', label: t('sheets.leaveOut') },
          ...FIELDS.map(value => ({ value, label: labelOf(value) })),
        ]}
        value={fieldOf(column, choices) ?? 'none'}
        onChange={field =>
          choose({ fields: { [index]: field === 'none' ? null : field } })
        }
      />
    </Surface>
  );
};

export default ColumnChoice;
