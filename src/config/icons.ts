import type { FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { Category } from '../types/records';
import type { Entry } from '../types/views';
import type { Tone } from './palette';

export type IconName = FeatherIconName;

export interface Emblem {
  icon: IconName;
  tone?: Tone;
}

export const CATEGORY_EMBLEMS: Record<Category, Emblem> = {
  nails: { icon: 'pen-tool', tone: 'bad' },
  lashes: { icon: 'eye', tone: 'caution' },
  beauty: { icon: 'smile', tone: 'good' },
  gym: { icon: 'activity', tone: 'caution' },
  swim: { icon: 'droplet', tone: 'brand' },
  footcare: { icon: 'feather', tone: 'good' },
  other: { icon: 'tag', tone: 'brand' },
};

export const ENTRY_EMBLEMS: Record<Entry['kind'], Emblem> = {
  opening: { icon: 'shopping-bag', tone: 'good' },
  topUp: { icon: 'plus', tone: 'good' },
  visit: { icon: 'check', tone: 'brand' },
  pause: { icon: 'pause', tone: 'quiet' },
  alreadyUsed: { icon: 'rotate-ccw', tone: 'quiet' },
  matched: { icon: 'sliders', tone: 'caution' },
  noShow: { icon: 'user-x', tone: 'bad' },
  closed: { icon: 'x-circle', tone: 'bad' },
};
