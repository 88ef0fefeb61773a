import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import type { OpenSheet } from '../../hooks/useSheetPreview';
import { fieldOf } from '../../sheets/preview';
import Badge from '../Badge';
import Heading from '../Heading';
import Notice from '../Notice';
import Row from '../Row';
import SheetCurrency from './SheetCurrency';
import SheetQuestions from './SheetQuestions';

const PreviewSummary = ({ sheet }: { sheet: OpenSheet }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { cards, badRows, existing, columnProblems, noRoom, needsCurrency } =
    sheet.preview;
  const leftOut = sheet.columns.filter(
    column => !fieldOf(column, sheet.choices),
  );
  const counts = (
    [
      ['cards', cards.length, 'good'],
      ['problems', badRows.length, 'bad'],
      ['existing', existing.length, 'quiet'],
      ['leftOut', leftOut.length, 'caution'],
    ] as const
  ).filter(([, count]) => count > 0);
  const undated = cards.filter(({ dated }) => !dated).length;
  return (
    <>
      <Heading title={t('sheets.heading')} subtitle={t('sheets.subtitle')} />
      {counts.length > 0 && (
        <Row wrap>
          {counts.map(([name, count, tone]) => (
            <Badge
              key={name}
              tone={tone}
              label={t(`sheets.counts.${name}`, {
                number: format.number(count),
              })}
            />
          ))}
        </Row>
      )}
      {columnProblems.concat(noRoom ?? []).map(message => (
        <Notice key={message} tone="bad" message={message} />
      ))}
      <SheetQuestions sheet={sheet} />
      {needsCurrency && <SheetCurrency sheet={sheet} />}
      {undated > 0 && (
        <Notice message={t('sheets.undated', { count: undated })} />
      )}
    </>
  );
};

export default PreviewSummary;
