import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import type { StatsSpan } from '../../rules/stats';
import type { Day } from '../../types/time';
import { shift } from '../../utils/calendar';
import RoundButton from '../RoundButton';
import Row, { layout } from '../Row';
import Tabs from '../Tabs';
import Text from '../Text';

const SPANS: StatsSpan[] = ['month', 'year', 'all'];

interface Props {
  span: StatsSpan;
  /** Any day in the period. */
  day: Day;
  onSpan(span: StatsSpan): void;
  onDay(day: Day): void;
}

const PeriodPicker = ({ span, day, onSpan, onDay }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Tabs
        segmented
        keys={SPANS}
        selected={span}
        labelOf={each => t(`stats.spans.${each}`)}
        onSelect={onSpan}
      />
      {span !== 'all' && (
        <Row>
          <RoundButton
            icon="chevron-left"
            label={t('stats.previous')}
            onPress={() => onDay(shift(day, -1, span))}
          />
          <Text centred aria-live="polite" variant="title" style={layout.fill}>
            {span === 'month' ? format.monthAndYear(day) : format.year(day)}
          </Text>
          <RoundButton
            icon="chevron-right"
            label={t('stats.next')}
            onPress={() => onDay(shift(day, 1, span))}
          />
        </Row>
      )}
    </>
  );
};

export default PeriodPicker;
