import { createContext, use, useMemo, type Context } from 'react';
import { PALETTES } from '../config/palette';
import type { Format } from '../i18n/format';
import type { DatePicker } from '../services/datePicker';
import type { Now, Zone } from '../types/time';
import { useAppSelector } from './store';

export const useProvided = <Value>(context: Context<Value | null>) => {
  const value = use(context);
  if (value === null) throw new Error('A provider is missing');
  return value;
};

export const Surroundings = createContext<{
  scheme: keyof typeof PALETTES;
  format: Format;
  zone: Zone;
  datePicker: DatePicker;
} | null>(null);

export const useSurroundings = () => useProvided(Surroundings);

export const usePalette = () => PALETTES[useSurroundings().scheme];

export const useFormat = () => useSurroundings().format;

/** Moves on once a minute. */
export const useNow = (): Now => {
  const clock = useAppSelector(state => state.clock);
  const { zone } = useSurroundings();
  return useMemo(() => ({ ...clock, zone }), [clock, zone]);
};
