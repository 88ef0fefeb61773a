import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import { useStack } from '../../hooks/useStack';
import { remainingText } from '../../rules/cardWording';
import { idleDays } from '../../rules/status';
import type { Day } from '../../types/time';
import type { CardTotals } from '../../types/views';
import Button from '../Button';
import CardItem from '../CardItem';
import Row from '../Row';
import Text from '../Text';

const UnusedRow = ({ card, today }: { card: CardTotals; today: Day }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const stack = useStack();
  const cardId = card.id;
  const count = idleDays(card, today);
  const neverUsed =
    count > 0 ? t('stats.neverUsedFor', { count }) : t('stats.neverUsed');
  return (
    <CardItem
      card={card}
      amount={remainingText(card, today, format)}
      onPress={() => stack.navigate('CardDetail', { cardId })}
    >
      <Row wrap spread>
        <Text variant="label" colour="caution">
          {card.visitCount > 0 ? t('stats.idle', { count }) : neverUsed}
        </Text>
        <Button
          small
          look="soft"
          icon="calendar"
          label={t('detail.book')}
          about={card.storeName}
          onPress={() => stack.navigate('BookingForm', { cardId })}
        />
      </Row>
    </CardItem>
  );
};

export default memo(UnusedRow);
