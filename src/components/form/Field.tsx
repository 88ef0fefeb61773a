import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldName } from '../../types/forms';
import Row from '../Row';
import Text from '../Text';

export interface FieldProps {
  name: FieldName;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface Props extends Omit<FieldProps, 'name'> {
  error?: { message?: string };
  children: ReactNode;
  below?: ReactNode;
  ref?: Ref<View>;
}

/** A label above a control, and the reason for an error below it. */
const Field = ({
  label,
  hint,
  optional,
  error,
  children,
  below,
  ref,
}: Props) => {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Row wrap spread>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="caption" colour="faint">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error && (
        <Text role="alert" variant="caption" colour="bad">
          {error.message}
        </Text>
      )}
      {!error && hint && (
        <Text variant="caption" colour="quiet">
          {hint}
        </Text>
      )}
      {below}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: 6 } });

export default Field;
