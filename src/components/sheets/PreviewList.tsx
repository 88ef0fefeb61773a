import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { OpenSheet } from '../../hooks/useSheetPreview';
import type en from '../../i18n/en';
import type { Preview } from '../../sheets/preview';
import type { BadRow, SheetCard } from '../../sheets/row';
import type { Column } from '../../sheets/table';
import { groupBy } from '../../utils/lists';
import Button from '../Button';
import { PAGE_LIST } from '../Page';
import SectionTitle from '../SectionTitle';
import Text from '../Text';
import ColumnChoice from './ColumnChoice';
import PreviewCard from './PreviewCard';
import PreviewSummary from './PreviewSummary';
import ProblemRow from './ProblemRow';

type Section = keyof typeof en.sheets.sections;

type Item = { key: string } & (
  | { section: Section }
  | { column: Column }
  | { moreColumns: true }
  | { badRow: BadRow }
  | { card: SheetCard; skipped: boolean }
);

const under = (section: Section, items: Item[]): Item[] =>
  items.length > 0 ? [{ key: section, section }, ...items] : [];

const itemsOf = (
  columns: Column[],
  preview: Preview,
  allColumns: boolean,
): Item[] => {
  const byField = groupBy(columns, ({ field }) => field);
  const columnItems = (clear: boolean) =>
    columns
      .filter(
        ({ field }) =>
          clear === (field !== null && byField.get(field)?.length === 1),
      )
      .map(column => ({ key: `column ${column.index}`, column }));
  const cardItems = (cards: SheetCard[], skipped: boolean) =>
    cards.map(card => ({ key: `${card.line}`, card, skipped }));
  const clear = under('columns', columnItems(true));
  const more: Item = { key: 'more', moreColumns: true };
  return [
    ...under('unknown', columnItems(false)),
    ...(allColumns || clear.length === 0 ? clear : [more]),
    ...under(
      'problems',
      preview.badRows.map(badRow => ({ key: `${badRow.line}`, badRow })),
    ),
    ...under('cards', cardItems(preview.cards, false)),
    ...under('existing', cardItems(preview.existing, true)),
  ];
};

const PreviewList = ({ sheet }: { sheet: OpenSheet }) => {
  const { t } = useTranslation();
  const { columns, preview } = sheet;
  const [allColumns, setAllColumns] = useState(false);
  const items = useMemo(
    () => itemsOf(columns, preview, allColumns),
    [columns, preview, allColumns],
  );

  const renderItem = ({ item }: { item: Item }) => {
    if ('card' in item)
      return <PreviewCard row={item.card} skipped={item.skipped} />;
    if ('badRow' in item) return <ProblemRow row={item.badRow} />;
    if ('column' in item)
      return <ColumnChoice column={item.column} sheet={sheet} />;
    return 'section' in item ? (
      <View>
        <SectionTitle title={t(`sheets.sections.${item.section}`)} />
        <Text variant="detail" colour="quiet">
          {t(`sheets.hints.${item.section}`)}
        </Text>
      </View>
    ) : (
      <Button
        small
        look="soft"
        icon="columns"
        label={t('sheets.allColumns')}
        onPress={() => setAllColumns(true)}
      />
    );
  };

  return (
    <FlatList
      {...PAGE_LIST}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<PreviewSummary sheet={sheet} />}
    />
  );
};

export default PreviewList;
