import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../hooks/surroundings';
import { remainingText } from '../../rules/cardWording';
import { categoryName } from '../../rules/categories';
import { isOwing } from '../../rules/status';
import { asStored } from '../../sheets/cardRows';
import type { Preview } from '../../sheets/preview';
import { joinParts } from '../../utils/text';
import Badge from '../Badge';
import CardBadges from '../cards/CardBadges';
import CardItem from '../CardItem';
import Row from '../Row';
import Text from '../Text';

interface Props {
  row: Preview['cards'][number];
  skipped: boolean;
}

const PreviewCard = ({ row, skipped }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const card = asStored(row, now);
  const remark = skipped
    ? t('sheets.skipped')
    : row.sameAs && t('sheets.sameAs', { line: row.sameAs });
  return (
    <CardItem
      card={card}
      amount={remainingText(card, now.today, format)}
      amountColour={isOwing(card) ? 'bad' : 'strong'}
      details={<CardBadges card={card} today={now.today} />}
    >
      <Row wrap>
        {remark ? (
          <Badge label={remark} tone={skipped ? 'quiet' : 'caution'} />
        ) : null}
        <Text variant="caption" colour="quiet">
          {joinParts(
            t('sheets.line', { line: row.line }),
            categoryName(card),
            t('sheets.paidOn', {
              amount: format.money(card.paid, card.currency),
              day: format.fullDay(card.openedAt),
            }),
          )}
        </Text>
      </Row>
    </CardItem>
  );
};

export default memo(PreviewCard);
