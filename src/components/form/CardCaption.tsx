import { useToday } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { remainingText } from '../../rules/cardWording';
import type { CardTotals } from '../../types/views';
import CardItem from '../CardItem';

/** Says which card a form is about. */
const CardCaption = ({ card }: { card: CardTotals }) => (
  <CardItem card={card} amount={remainingText(card, useToday(), useFormat())} />
);

export default CardCaption;
