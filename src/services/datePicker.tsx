import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { LIMITS } from '../config/limits';

/** `value` is a Day in date mode and a TimeOfDay in time mode. */
export interface DateRequest {
  mode: 'date' | 'time';
  value: string;
  label: string;
  locale: string;
  dark: boolean;
}

export type WheelProps = DateRequest & { onChange(value: string): void };

/** Android has a dialog of its own. iOS has a wheel, which goes in the app's dialog. */
export type DatePicker =
  | { open(request: DateRequest): Promise<string | null> }
  | { Wheel: ComponentType<WheelProps> };

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const localTime = (day: string, time: string) => new Date(`${day}T${time}:00`);

/** Noon exists on every day, and every time on the day that carries a time. */
const pickerProps = ({ mode, value }: DateRequest) =>
  mode === 'date'
    ? {
        mode,
        value: localTime(value, '12:00'),
        minimumDate: localTime(LIMITS.earliestDay, '00:00'),
        maximumDate: localTime(LIMITS.latestDay, '23:59'),
      }
    : { mode, value: localTime('2025-01-15', value) };

// Some of moment's other locales write their own digits.
const valueOf = (picked: Date, { mode }: DateRequest) =>
  moment(picked).locale('en').format(FORMATS[mode]);

const open = (request: DateRequest) =>
  new Promise<string | null>((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...pickerProps(request),
      onValueChange: (_event, picked) => resolve(valueOf(picked, request)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );

const Wheel = ({ onChange, ...request }: WheelProps) => (
  <DateTimePicker
    {...pickerProps(request)}
    accessibilityLabel={request.label}
    display="spinner"
    locale={request.locale}
    themeVariant={request.dark ? 'dark' : 'light'}
    onValueChange={(_event, picked) => onChange(valueOf(picked, request))}
    style={styles.wheel}
  />
);

export const createPhoneDatePicker = (): DatePicker =>
  Platform.OS === 'android' ? { open } : { Wheel };

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
