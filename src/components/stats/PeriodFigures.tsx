import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import { useAmounts } from '../../hooks/useAmounts';
import { categoryName } from '../../rules/categories';
import type { CategoryTotal, Stats, StatsSpan } from '../../rules/stats';
import { joinParts } from '../../utils/text';
import Figure from '../Figure';
import Row from '../Row';
import Surface from '../Surface';
import Bars from './Bars';

const named = (totals: CategoryTotal[]) =>
  totals.map(each => ({ label: categoryName(each), total: each.total }));

const PeriodFigures = ({ stats }: { stats: Stats & { span: StatsSpan } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals, amounts, zero } = useAmounts(stats.money);
  const paid = amounts(total => total.paid);

  return (
    <>
      <Surface panel>
        <Row wrap>
          <Figure
            label={t('stats.totalPaid')}
            values={paid.length > 0 ? paid : [zero]}
            colour="brand"
          />
          <Figure
            label={t('stats.visits')}
            values={[format.number(stats.visits)]}
          />
          <Figure
            label={t('stats.lost')}
            values={amounts(total => total.lost)}
            colour="bad"
          />
          <Figure
            label={t('stats.refunds')}
            values={amounts(total => total.refunded)}
            colour="good"
          />
        </Row>
      </Surface>
      {totals.map(({ currency, paidByCategory, paidByMonth }) => {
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
            {stats.span === 'year' && (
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
        bars={named(stats.visitsByCategory)}
        write={format.number}
        tone="good"
      />
    </>
  );
};

export default memo(PeriodFigures);
