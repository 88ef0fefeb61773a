import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';
import { suggestedBooking } from '../../hooks/useNotificationTaps';
import { useStack } from '../../hooks/useStack';
import type { Suggestion } from '../../rules/habit';
import { dismissSuggestion } from '../../store/bookings';
import type { Day } from '../../types/time';
import Badge from '../Badge';
import Button from '../Button';
import CardItem from '../CardItem';
import Row from '../Row';
import Text from '../Text';
import NotificationsOff from './NotificationsOff';

const SuggestionRow = ({
  suggestion,
  today,
}: {
  suggestion: Suggestion;
  today: Day;
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const attempt = useAttempt();
  const { card, day, everyDays } = suggestion;
  const isDue = day < today;

  const dismiss = async () => {
    await dispatch(dismissSuggestion(suggestion));
    showToast(t('bookings.dismissed'), {
      undo: () => dispatch(dismissSuggestion(suggestion, false)),
    });
  };
  const button = { small: true, grow: true, about: card.storeName };
  return (
    <CardItem
      card={card}
      onPress={() => stack.navigate('CardDetail', { cardId: card.id })}
      details={
        <>
          <Row wrap>
            <Text variant="title">
              {isDue ? t('bookings.dueNow') : format.weekday(day)}
            </Text>
            <Badge label={t('bookings.suggested')} />
          </Row>
          <Text variant="detail" colour="quiet">
            {t('bookings.habit', { count: everyDays })}
          </Text>
        </>
      }
    >
      {!isDue && <NotificationsOff />}
      <Row wrap>
        <Button
          {...button}
          look="soft"
          label={t('detail.book')}
          onPress={() =>
            stack.navigate('BookingForm', suggestedBooking(suggestion, today))
          }
        />
        <Button
          {...button}
          look="quiet"
          label={t('bookings.dismiss')}
          onPress={() => attempt(dismiss)}
        />
      </Row>
    </CardItem>
  );
};

export default SuggestionRow;
