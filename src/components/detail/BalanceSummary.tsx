import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_EMBLEMS } from '../../config/icons';
import { useToday } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { hasBalance } from '../../rules/balance';
import { remainingText, usageText } from '../../rules/cardWording';
import { isActive, isEndingSoon, isOwing } from '../../rules/status';
import { shareGone, usageOf } from '../../rules/usage';
import { lastDayOf, pauseOn } from '../../rules/validity';
import { costPerVisit, lossOf, prepaidLeft } from '../../rules/worth';
import type { CardTotals } from '../../types/views';
import CardBadges from '../cards/CardBadges';
import Fact from '../Fact';
import IconCircle from '../IconCircle';
import ProgressBar from '../ProgressBar';
import Row, { layout } from '../Row';
import Surface from '../Surface';
import Text from '../Text';

const BalanceSummary = ({ card }: { card: CardTotals }) => {
  const { t } = useTranslation();
  const today = useToday();
  const format = useFormat();
  const money = (amount: number) => format.money(amount, card.currency);
  const { soFar, ifAllUsed } = costPerVisit(card, today);
  const costs = [
    soFar && t('detail.soFar', { amount: money(soFar) }),
    ifAllUsed && t('detail.ifAllUsed', { amount: money(ifAllUsed) }),
  ];
  const active = isActive(card, today);
  const left = active ? prepaidLeft(card, today) : 0;
  const end =
    active && hasBalance(card) && isEndingSoon(card, today) && lastDayOf(card);
  const pause = active && pauseOn(card, today);
  const loss = lossOf(card, today);

  return (
    <Surface panel>
      <Row>
        <IconCircle {...CATEGORY_EMBLEMS[card.category]} size={50} />
        <View style={layout.fill}>
          <Text variant="detail" colour="quiet">
            {card.serviceName}
          </Text>
          <Text variant="heading" colour={isOwing(card) ? 'bad' : 'strong'}>
            {remainingText(card, today, format)}
          </Text>
        </View>
      </Row>
      <CardBadges card={card} today={today} />
      <ProgressBar
        value={shareGone(card, today)}
        tone={active ? 'brand' : 'quiet'}
      />
      <Fact
        label={t('detail.usage')}
        value={usageText(usageOf(card, today), format)}
      />
      <Fact label={t('detail.totalPaid')} value={money(card.paid)} />
      <Fact label={t('cards.prepaidLeft')} value={left > 0 && money(left)} />
      <Fact
        label={t('detail.costPerVisit')}
        value={costs.filter(Boolean).join('\n')}
      />
      <Fact
        label={t('detail.pausedUntil')}
        value={pause && format.day(pause.lastDay)}
      />
      <Fact label={t('detail.goodThrough')} value={end && format.day(end)} />
      <Fact
        label={t('detail.lost')}
        value={loss && money(loss.amount)}
        colour="bad"
      />
    </Surface>
  );
};

export default BalanceSummary;
