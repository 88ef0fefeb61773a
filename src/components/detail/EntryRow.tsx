import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_EMBLEMS } from '../../config/icons';
import { useFormat } from '../../hooks/surroundings';
import { useAttempt } from '../../hooks/useAttempt';
import type { Denomination } from '../../rules/cardWording';
import { entryChange, entryFacts, entryTitle } from '../../rules/history';
import type { TimelineEntry } from '../../types/views';
import Badge from '../Badge';
import ItemRow from '../ItemRow';
import Thumbnails from '../photos/Thumbnails';
import Row from '../Row';
import Text from '../Text';

interface Props extends Denomination {
  entry: TimelineEntry;
  onOpen(entry: TimelineEntry): Promise<unknown>;
}

const EntryRow = ({ entry, onOpen, ...card }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const { rating, note, photos } = entry;
  const facts = entryFacts(card, entry, format);
  return (
    <ItemRow
      emblem={ENTRY_EMBLEMS[entry.kind]}
      title={entryTitle(card, entry)}
      line={format.weekday(entry.day)}
      amount={entryChange(card, entry, format)}
      amountColour={entry.units > 0 ? 'good' : 'strong'}
      onPress={() => attempt(() => onOpen(entry))}
      details={
        <>
          {facts !== '' && (
            <Row wrap spread>
              <Text variant="detail" colour="quiet">
                {facts}
              </Text>
              {rating && (
                <Badge
                  tone="caution"
                  label={t('form.stars', { count: rating })}
                />
              )}
            </Row>
          )}
          {note && <Text variant="detail">{note}</Text>}
        </>
      }
    >
      {photos.length > 0 && <Thumbnails photos={photos} />}
    </ItemRow>
  );
};

export default memo(EntryRow);
