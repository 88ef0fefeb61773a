import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { useCard } from '../../hooks/useCard';
import { useCheckIn } from '../../hooks/useCheckIn';
import { useStack } from '../../hooks/useStack';
import { remainingText } from '../../rules/cardWording';
import { isOwing, isUsable } from '../../rules/status';
import { shareGone } from '../../rules/usage';
import type { CardTotals } from '../../types/views';
import Button from '../Button';
import CardItem from '../CardItem';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import CardBadges from './CardBadges';

const CheckIn = ({ card }: { card: CardTotals }) => {
  const { t } = useTranslation();
  return (
    <Button
      small
      look="soft"
      icon="check"
      label={t('cards.checkIn')}
      about={card.storeName}
      {...useCheckIn(card)}
    />
  );
};

const CardRow = ({ cardId }: { cardId: string }) => {
  const card = useCard(cardId);
  const today = useToday();
  const format = useFormat();
  const stack = useStack();
  return (
    <CardItem
      card={card}
      amount={remainingText(card, today, format)}
      amountColour={isOwing(card) ? 'bad' : 'strong'}
      onPress={() => stack.navigate('CardDetail', { cardId })}
      details={<CardBadges card={card} today={today} />}
    >
      {isUsable(card, today) && (
        <Row wrap>
          <View style={styles.bar}>
            <ProgressBar value={shareGone(card, today)} />
          </View>
          <CheckIn card={card} />
        </Row>
      )}
    </CardItem>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 80, marginRight: 4 },
});

export default memo(CardRow);
