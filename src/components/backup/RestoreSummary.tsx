import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/layout';
import { usePalette, useSurroundings } from '../../hooks/surroundings';
import type { RestorePreview } from '../../store/restore';
import { localTime } from '../../utils/days';
import Notice from '../Notice';
import Row from '../Row';
import Text from '../Text';

const COUNTED = ['cards', 'visits', 'bookings', 'photos'] as const;

const Contents = ({
  title,
  counts,
}: {
  title: string;
  counts: RestorePreview['inBackup'];
}) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      style={[styles.contents, { borderColor: usePalette().border }]}
    >
      <Text variant="detail" colour="quiet">
        {title}
      </Text>
      <Row wrap style={styles.counts}>
        {COUNTED.map(table => (
          <Text key={table} variant="label" style={styles.count}>
            {t(`backup.counts.${table}`, { count: counts[table] })}
          </Text>
        ))}
      </Row>
    </View>
  );
};

/** What the backup holds, beside what it would replace. */
const RestoreSummary = ({
  madeAt,
  inBackup,
  onPhone,
  missingPhotos,
}: RestorePreview) => {
  const { t } = useTranslation();
  const { format, zone } = useSurroundings();
  const when = format.dayAndTime(localTime(madeAt, zone));
  return (
    <>
      <Contents
        title={t('backup.confirm.backup', { when })}
        counts={inBackup}
      />
      <Contents title={t('backup.confirm.phone')} counts={onPhone} />
      {missingPhotos > 0 && (
        <Notice
          tone="caution"
          message={t('backup.confirm.missing', { count: missingPhotos })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  contents: {
    padding: SPACE.gap,
    gap: SPACE.hair,
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
  counts: { rowGap: 0 },
  count: { minWidth: '45%' },
});

export default RestoreSummary;
