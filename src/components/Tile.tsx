import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../config/icons';
import Icon from './Icon';
import { useBoxStyle } from './InputBox';
import Tap, { type TapProps } from './Tap';
import Text from './Text';

interface Props extends TapProps {
  label: string;
  text: string | undefined;
  icon: IconName;
  invalid?: boolean;
}

/** A field whose value is chosen in a dialog. */
const Tile = ({ label, text, icon, invalid, ...props }: Props) => {
  const { t } = useTranslation();
  const shown = text || t('common.notSet');
  return (
    <Tap
      {...props}
      aria-label={`${label}, ${shown}`}
      style={[useBoxStyle(invalid), styles.tile]}
    >
      <Text colour={text ? 'strong' : 'faint'} style={styles.text}>
        {shown}
      </Text>
      <Icon name={icon} size={18} />
    </Tap>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1, paddingVertical: 6 },
});

export default Tile;
