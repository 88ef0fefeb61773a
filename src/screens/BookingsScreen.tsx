import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import BookingRow from '../components/bookings/BookingRow';
import SuggestionRow from '../components/bookings/SuggestionRow';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Heading from '../components/Heading';
import Loading from '../components/Loading';
import Page, { PAGE_LIST } from '../components/Page';
import Tabs from '../components/Tabs';
import { BOOKING_LISTS, useAgenda } from '../hooks/useAgenda';
import { useNewBooking } from '../hooks/useNewBooking';

const BookingsScreen = () => {
  const { t } = useTranslation();
  const [shown, setShown] =
    useState<(typeof BOOKING_LISTS)[number]>('upcoming');
  const { items, now, loading, loadMore } = useAgenda(shown);
  const newBooking = {
    icon: 'plus',
    label: t('bookings.new'),
    onPress: useNewBooking(),
  } as const;
  const isEmpty = items?.length === 0;

  return (
    <Page action={!isEmpty && newBooking}>
      <FlatList
        {...PAGE_LIST}
        initialNumToRender={4}
        data={items}
        onEndReached={loadMore}
        keyExtractor={item => ('card' in item ? item.card.id : item.id)}
        renderItem={({ item }) =>
          'card' in item ? (
            <SuggestionRow suggestion={item} today={now.today} />
          ) : (
            <BookingRow booking={item} now={now} />
          )
        }
        ListHeaderComponent={
          <>
            <Heading
              title={t('tabs.Bookings')}
              subtitle={t('bookings.subtitle')}
            />
            <Tabs
              keys={BOOKING_LISTS}
              selected={shown}
              labelOf={each => t(`bookings.lists.${each}`)}
              onSelect={setShown}
            />
            <Loading {...loading} done={Boolean(items)} />
            {isEmpty && (
              <EmptyState
                picture="calendar"
                title={t(`bookings.empty.${shown}`)}
                hint={t(`bookings.emptyHint.${shown}`)}
              >
                <Button {...newBooking} />
              </EmptyState>
            )}
          </>
        }
      />
    </Page>
  );
};

export default BookingsScreen;
