import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import { useAttempt } from '../../hooks/useAttempt';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useCard } from '../../hooks/useCard';
import { useEntryActions } from '../../hooks/useEntryActions';
import { bookingStatus } from '../../rules/bookings';
import type { Now } from '../../types/time';
import type { BookingView } from '../../types/views';
import { localTime } from '../../utils/days';
import { joinParts } from '../../utils/text';
import Button from '../Button';
import CardItem from '../CardItem';
import Row from '../Row';
import Text from '../Text';
import BookingBadges from './BookingBadges';
import NotificationsOff from './NotificationsOff';
import SwipeActions from './SwipeActions';

const BookingRow = ({ booking, now }: { booking: BookingView; now: Now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const card = useCard(booking.cardId);
  const { openBooking } = useEntryActions();
  const { complete, cancel, miss, charge } = useBookingActions(booking, card);

  const status = bookingStatus(booking, now.at);
  const isScheduled = status === 'scheduled';
  const isOverdue = isScheduled && booking.scheduledAt <= now.at;
  const when = format.dayAndTime(localTime(booking.scheduledAt, now.zone));
  const button = {
    small: true,
    grow: true,
    about: `${card.storeName}, ${when}`,
  };

  const row = (
    <CardItem
      card={card}
      line={joinParts(card.serviceName, booking.specialist)}
      onPress={() => attempt(() => openBooking(booking.id))}
      details={
        <>
          <Row wrap>
            <Text variant="title">{when}</Text>
            <BookingBadges booking={booking} at={now.at} />
          </Row>
          {booking.note && <Text variant="detail">{booking.note}</Text>}
        </>
      }
    >
      {(isScheduled || status === 'missed') && (
        <>
          {isScheduled && !isOverdue && booking.notificationId && (
            <NotificationsOff />
          )}
          <Row wrap>
            <Button
              {...button}
              look={isOverdue ? 'primary' : 'soft'}
              label={t('bookings.complete')}
              onPress={complete}
            />
            {isOverdue && (
              <Button
                {...button}
                look="quiet"
                label={t('bookings.didNotGo')}
                onPress={() => attempt(miss)}
              />
            )}
            {isScheduled && (
              <Button
                {...button}
                look="quiet"
                label={t('bookings.cancel')}
                onPress={() => attempt(cancel)}
              />
            )}
            {!isScheduled && charge && (
              <Button
                {...button}
                look="quiet"
                label={t('bookings.yesCharged')}
                onPress={charge}
              />
            )}
          </Row>
        </>
      )}
    </CardItem>
  );
  return isScheduled ? (
    <SwipeActions onComplete={complete} onCancel={() => attempt(cancel)}>
      {row}
    </SwipeActions>
  ) : (
    row
  );
};

export default memo(BookingRow);
