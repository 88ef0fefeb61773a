import { CATEGORY_EMBLEMS } from '../../config/icons';
import { useToday } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { remainingText } from '../../rules/cardWording';
import type { CardTotals } from '../../types/views';
import ItemRow from '../ItemRow';

/** Says which card a form is about. */
const CardCaption = ({ card }: { card: CardTotals }) => (
  <ItemRow
    emblem={CATEGORY_EMBLEMS[card.category]}
    title={card.storeName}
    line={card.serviceName}
    amount={remainingText(card, useToday(), useFormat())}
  />
);

export default CardCaption;
