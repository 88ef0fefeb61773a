import { useTranslation } from 'react-i18next';
import type { Tone } from '../../config/palette';
import { useFormat } from '../../hooks/surroundings';
import { endText } from '../../rules/cardWording';
import { flagsOf, type CardFlag } from '../../rules/status';
import type { Day } from '../../types/time';
import type { CardTotals } from '../../types/views';
import Badge from '../Badge';
import Row from '../Row';
import Text from '../Text';

const TONES: Record<CardFlag, Tone> = {
  usedUp: 'quiet',
  expired: 'bad',
  archived: 'quiet',
  owing: 'bad',
  paused: 'quiet',
  endingSoon: 'caution',
  runningLow: 'caution',
};

interface Props {
  card: CardTotals;
  today: Day;
}

const CardBadges = ({ card, today }: Props) => {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Badge label={t(`kinds.${card.kind}`)} />
      {flagsOf(card, today).map(flag => (
        <Badge key={flag} label={t(`flags.${flag}`)} tone={TONES[flag]} />
      ))}
      <Text variant="caption" colour="quiet">
        {endText(card, today, useFormat())}
      </Text>
    </Row>
  );
};

export default CardBadges;
