import { Feather } from '@react-native-vector-icons/feather/static';
import type { IconName } from '../config/icons';
import type { Palette } from '../config/palette';
import { usePalette } from '../hooks/surroundings';

interface Props {
  name: IconName;
  size?: number;
  colour?: keyof Palette;
}

const Icon = ({ name, size = 20, colour = 'quiet' }: Props) => (
  <Feather aria-hidden name={name} size={size} color={usePalette()[colour]} />
);

export default Icon;
