import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { hasBalance } from '../../rules/balance';
import { forecastText } from '../../rules/cardWording';
import { forecastOf } from '../../rules/forecast';
import { balancePoints } from '../../rules/history';
import { PAGE_SIZE } from '../../store/lists';
import type { CardTotals, Entry } from '../../types/views';
import Notice from '../Notice';
import Surface from '../Surface';
import Text from '../Text';
import BalanceChart from './BalanceChart';

/** Where the balance has been, and where it is heading. */
const Outlook = ({ card, entries }: { card: CardTotals; entries: Entry[] }) => {
  const { t } = useTranslation();
  const today = useToday();
  const format = useFormat();
  if (!hasBalance(card)) return null;
  const forecast = forecastOf(card, today);
  // The first page alone, so that the chart neither slows nor shifts as the history grows.
  const points = balancePoints(card, entries.slice(0, PAGE_SIZE), today);
  const hasMoved = points.length > 2 && points[0]?.day !== points.at(-1)?.day;
  if (!forecast && !hasMoved) return null;

  return (
    <Surface panel>
      {forecast ? (
        <Notice
          tone={forecast.left > 0 ? 'caution' : 'good'}
          icon={forecast.left > 0 ? 'trending-down' : 'check-circle'}
          message={forecastText(card, forecast, format)}
        />
      ) : (
        <Text variant="title">{t('detail.chart')}</Text>
      )}
      <BalanceChart card={card} points={points} forecast={forecast} />
    </Surface>
  );
};

export default Outlook;
