import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Heading from '../components/Heading';
import Loading from '../components/Loading';
import Page, { PAGE_LIST } from '../components/Page';
import SectionTitle from '../components/SectionTitle';
import PeriodFigures from '../components/stats/PeriodFigures';
import PeriodPicker from '../components/stats/PeriodPicker';
import UnusedRow from '../components/stats/UnusedRow';
import UsageRow from '../components/stats/UsageRow';
import { useAppDispatch, useAppSelector, useToday } from '../hooks/store';
import { useReload } from '../hooks/useReload';
import { useStatsCards } from '../hooks/useStatsCards';
import type { StatsSpan } from '../rules/stats';
import { loadStats } from '../store/stats';
import type { Day } from '../types/time';

const UNUSED_AT_FIRST = 5;

const StatsScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [{ span, day = today }, setPeriod] = useState<{
    span: StatsSpan;
    day?: Day;
  }>({ span: 'month' });
  const [mostUnused, setMostUnused] = useState(UNUSED_AT_FIRST);
  const stats = useAppSelector(state => state.stats);
  const loading = useReload(
    useCallback(() => dispatch(loadStats(span, day)), [dispatch, span, day]),
  );
  const { hasActivity, unused, all } = useStatsCards();

  // Elements are only descriptions: the list draws those in view.
  const rows = [
    ...(unused.length > 0
      ? [<SectionTitle key="unused" title={t('stats.unused')} />]
      : []),
    ...unused
      .slice(0, mostUnused)
      .map(card => (
        <UnusedRow key={`unused ${card.id}`} card={card} today={today} />
      )),
    ...(unused.length > mostUnused
      ? [
          <Button
            key="more"
            look="soft"
            label={t('stats.showAll', { total: unused.length })}
            onPress={() => setMostUnused(Infinity)}
          />,
        ]
      : []),
    <SectionTitle key="usage" title={t('detail.usage')} />,
    ...all.map(card => <UsageRow key={card.id} card={card} today={today} />),
  ];

  return (
    <Page>
      <FlatList
        {...PAGE_LIST}
        initialNumToRender={4}
        windowSize={3}
        data={hasActivity && stats ? rows : []}
        renderItem={({ item }) => item}
        ListHeaderComponent={
          <>
            <Heading title={t('tabs.Stats')} subtitle={t('stats.subtitle')} />
            {hasActivity ? (
              <>
                <PeriodPicker
                  span={span}
                  day={day}
                  onSpan={chosen => setPeriod({ span: chosen })}
                  onDay={chosen => setPeriod({ span, day: chosen })}
                />
                <Loading {...loading} done={Boolean(stats)} />
                {stats && !loading.failed && <PeriodFigures stats={stats} />}
              </>
            ) : (
              <EmptyState
                picture="bar-chart-2"
                title={t('stats.empty')}
                hint={t('stats.emptyHint')}
              />
            )}
          </>
        }
      />
    </Page>
  );
};

export default StatsScreen;
