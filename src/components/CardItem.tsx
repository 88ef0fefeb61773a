import type { ComponentProps } from 'react';
import { CATEGORY_EMBLEMS } from '../config/icons';
import type { Card } from '../types/records';
import ItemRow from './ItemRow';

interface Props extends Partial<ComponentProps<typeof ItemRow>> {
  card: Pick<Card, 'category' | 'storeName' | 'serviceName'>;
}

/** A row that is about a card. */
const CardItem = ({ card, ...props }: Props) => (
  <ItemRow
    emblem={CATEGORY_EMBLEMS[card.category]}
    title={card.storeName}
    line={card.serviceName}
    {...props}
  />
);

export default CardItem;
