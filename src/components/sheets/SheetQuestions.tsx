import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import type { OpenSheet } from '../../hooks/useSheetPreview';
import Question from './Question';

const SheetQuestions = ({ sheet }: { sheet: OpenSheet }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { choices, choose } = sheet;
  const { dateOrder: date, decimalMark: amount } = sheet.preview.questions;
  return (
    <>
      {date && (
        <Question
          title={t('sheets.questions.dateOrder', { ...date })}
          answers={date.answers.map(({ answer, reading }) => ({
            value: answer,
            label: format.fullDay(reading),
          }))}
          chosen={choices.dateOrder}
          onAnswer={dateOrder => choose({ dateOrder })}
        />
      )}
      {amount && (
        <Question
          title={t('sheets.questions.decimalMark', { ...amount })}
          answers={amount.answers.map(({ answer, reading }) => ({
            value: answer,
            label: t(
              amount.text.includes(answer)
                ? 'sheets.questions.fraction'
                : 'sheets.questions.whole',
              { number: reading },
            ),
          }))}
          chosen={choices.decimalMark}
          onAnswer={decimalMark => choose({ decimalMark })}
        />
      )}
    </>
  );
};

export default SheetQuestions;
