import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '../types/routes';

export const useStack = () => useNavigation<Navigation>();
