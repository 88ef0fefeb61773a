import { loadAsync } from 'expo-font';
import { FONTS } from '../../src/config/typography';

/** The native projects have these built in. */
export const loadFonts = () =>
  loadAsync({
    [FONTS.regular]: require('../../src/assets/fonts/Inter-Regular.ttf'),
    [FONTS.medium]: require('../../src/assets/fonts/Inter-Medium.ttf'),
    [FONTS.semibold]: require('../../src/assets/fonts/Inter-SemiBold.ttf'),
    [FONTS.bold]: require('../../src/assets/fonts/Inter-Bold.ttf'),
    Feather: require('@react-native-vector-icons/feather/fonts/Feather.ttf'),
  });
