import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import { categoryName } from '../../rules/categories';
import type { CategoryTotal, Stats, StatsSpan } from '../../rules/stats';
import { joinParts } from '../../utils/text';
import Figure from '../Figure';
import Notice from '../Notice';
import Row from '../Row';
import Surface from '../Surface';
import Bars from './Bars';

const named = (totals: CategoryTotal[]) =>
  totals.map(each => ({ label: categoryName(each), total: each.total }));

const PeriodFigures = ({ stats }: { stats: Stats & { span: StatsSpan } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { money, visits, visitsByCategory, span } = stats;
  if (money.length === 0 && visits === 0) {
    return <Notice tone="quiet" message={t('stats.quietPeriod')} />;
  }
  const amounts = (figure: 'paid' | 'lost' | 'refunded') =>
    money
      .filter(each => each[figure] > 0)
      .map(each => format.money(each[figure], each.currency));
  const paid = amounts('paid');

  return (
    <>
      <Surface panel>
        <Row wrap>
          <Figure
            label={t('stats.totalPaid')}
            values={paid.length > 0 ? paid : [format.number(0)]}
            colour="brand"
          />
          <Figure label={t('stats.visits')} values={[format.number(visits)]} />
          <Figure
            label={t('stats.lost')}
            values={amounts('lost')}
            colour="bad"
          />
          <Figure
            label={t('stats.refunds')}
            values={amounts('refunded')}
            colour="good"
          />
        </Row>
      </Surface>
      {money.map(({ currency, paidByCategory, paidByMonth }) => {
        const write = (total: number) => format.money(total, currency);
        const titled = (title: string) =>
          joinParts(title, paid.length > 1 && currency);
        const months = () =>
          paidByMonth.map(({ month, total }) => ({
            label: format.month(`${month}-01`),
            total,
          }));
        return (
          <Fragment key={currency}>
            <Bars
              title={titled(t('stats.paidByCategory'))}
              bars={named(paidByCategory)}
              write={write}
            />
            {span === 'year' && (
              <Bars
                title={titled(t('stats.paidByMonth'))}
                bars={months()}
                write={write}
              />
            )}
          </Fragment>
        );
      })}
      <Bars
        title={t('stats.visitsByCategory')}
        bars={named(visitsByCategory)}
        write={format.number}
        tone="good"
      />
    </>
  );
};

export default memo(PeriodFigures);
