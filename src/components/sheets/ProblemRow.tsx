import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadRow } from '../../sheets/row';
import Badge from '../Badge';
import Row from '../Row';
import Surface from '../Surface';
import Text from '../Text';

const ProblemRow = ({ row: { line, name, reasons } }: { row: BadRow }) => {
  const { t } = useTranslation();
  return (
    <Surface>
      <Row wrap>
        <Badge tone="bad" label={t('sheets.line', { line })} />
        <Text variant="title">{name}</Text>
      </Row>
      {reasons.map(reason => (
        <Text key={reason} variant="detail">
          {reason}
        </Text>
      ))}
    </Surface>
  );
};

export default memo(ProblemRow);
