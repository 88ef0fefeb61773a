import { useTranslation } from 'react-i18next';
import { bookingStatus } from '../../rules/bookings';
import type { Instant } from '../../types/time';
import type { BookingView } from '../../types/views';
import Badge from '../Badge';
import Row from '../Row';

const TONES = { completed: 'good', cancelled: 'quiet', missed: 'bad' } as const;

/** Nothing, for a booking that is simply still to come. */
const BookingBadges = ({
  booking,
  at,
}: {
  booking: BookingView;
  at: Instant;
}) => {
  const { t } = useTranslation();
  const status = bookingStatus(booking, at);
  if (status === 'scheduled' && booking.scheduledAt > at) return null;
  return (
    <Row wrap>
      {status === 'scheduled' ? (
        <Badge tone="caution" label={t('bookings.didYouGo')} />
      ) : (
        <Badge tone={TONES[status]} label={t(`bookings.status.${status}`)} />
      )}
      {booking.charged === 1 && (
        <Badge tone="caution" label={t('bookings.charged')} />
      )}
    </Row>
  );
};

export default BookingBadges;
