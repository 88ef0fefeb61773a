import { memo } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { useFormat, usePalette } from '../../hooks/surroundings';
import { useStack } from '../../hooks/useStack';
import { usageText } from '../../rules/cardWording';
import { isActive } from '../../rules/status';
import { usageOf, type Usage } from '../../rules/usage';
import type { Day } from '../../types/time';
import type { CardTotals } from '../../types/views';
import CardItem from '../CardItem';

/** A period card's ring is full at a visit a day. */
const fillOf = (usage: Usage) =>
  usage && ('percent' in usage ? usage.percent : (usage.perWeek / 7) * 100);

const UsageRow = ({ card, today }: { card: CardTotals; today: Day }) => {
  const format = useFormat();
  const stack = useStack();
  const { brand, faint, border } = usePalette();
  const usage = usageOf(card, today);
  return (
    <CardItem
      card={card}
      amount={usageText(usage, format)}
      onPress={() => stack.navigate('CardDetail', { cardId: card.id })}
      around={icon => (
        <CircularProgress
          size={56}
          width={5}
          rotation={0}
          lineCap="round"
          fill={fillOf(usage) ?? 0}
          tintColor={isActive(card, today) ? brand : faint}
          backgroundColor={border}
        >
          {() => icon}
        </CircularProgress>
      )}
    />
  );
};

export default memo(UsageRow);
