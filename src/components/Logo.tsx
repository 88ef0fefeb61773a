import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO, LOGO_SIZE } from '../assets/logo';

const CENTRE = LOGO_SIZE / 2;

/** Decorative: screen readers skip it. */
const Logo = ({ size }: { size: number }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      {LOGO.map(({ path, fill, tilt }, layer) => (
        <Path
          key={layer}
          d={path}
          fill={fill}
          fillRule="evenodd"
          transform={`rotate(${tilt} ${CENTRE} ${CENTRE})`}
        />
      ))}
    </Svg>
  </View>
);

export default Logo;
