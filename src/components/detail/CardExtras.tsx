import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSurroundings } from '../../hooks/surroundings';
import { useAttempt } from '../../hooks/useAttempt';
import { useEntryActions } from '../../hooks/useEntryActions';
import type { CardTotals } from '../../types/views';
import { localTime } from '../../utils/days';
import Icon from '../Icon';
import ItemRow from '../ItemRow';
import Surface from '../Surface';
import Text from '../Text';

/** The next booking, the member number and the note, where the card has them. */
const CardExtras = ({
  card: { nextBooking, memberNumber, note },
}: {
  card: CardTotals;
}) => {
  const { t } = useTranslation();
  const { format, zone } = useSurroundings();
  const { openBooking } = useEntryActions();
  const attempt = useAttempt();
  return (
    <>
      {nextBooking && (
        <ItemRow
          emblem={{ icon: 'calendar' }}
          title={t('detail.nextBooking')}
          line={format.dayAndTime(localTime(nextBooking.scheduledAt, zone))}
          end={<Icon name="chevron-right" colour="faint" />}
          onPress={() => attempt(() => openBooking(nextBooking.id))}
        />
      )}
      {memberNumber && (
        <Surface panel style={styles.member}>
          <Text centred variant="detail" colour="quiet">
            {t('fields.memberNumber')}
          </Text>
          <Text centred selectable variant="heading" style={styles.number}>
            {memberNumber}
          </Text>
        </Surface>
      )}
      {note && (
        <Surface panel>
          <Text selectable variant="detail">
            {note}
          </Text>
        </Surface>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  member: { gap: 0 },
  // To be read across a desk.
  number: { fontSize: 32, lineHeight: 42, letterSpacing: 1 },
});

export default CardExtras;
