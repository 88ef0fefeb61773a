import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import moment from 'moment';
import { createElement } from 'react';
import {
  createPhoneDatePicker,
  type DateRequest,
} from '../../src/services/datePicker';
import { runOn } from '../support/platform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const day: DateRequest = {
  mode: 'date',
  value: '2027-03-14',
  label: 'Date',
  locale: 'hi-IN',
  dark: true,
};

// Hindi has digits of its own, which must never reach a stored value.
beforeAll(() => {
  require('moment/locale/hi');
  moment.locale('hi');
});

const openOnAndroid = (request: DateRequest) => {
  runOn('android');
  const picker = createPhoneDatePicker();
  if (!('open' in picker)) throw new Error('Android has a dialog');
  const answer = picker.open(request);
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  return { answer, dialog };
};

test("Android's dialog takes and gives a local day", async () => {
  const { answer, dialog } = openOnAndroid(day);
  dialog.onValueChange?.(EVENT, new Date(2027, 11, 31, 23, 59));

  expect(dialog.value).toEqual(new Date(2027, 2, 14, 12));
  expect(await answer).toBe('2027-12-31');
});

test("Android's dialog can be dismissed, or fail", async () => {
  const dismissed = openOnAndroid(day);
  dismissed.dialog.onDismiss?.();
  expect(await dismissed.answer).toBeNull();

  const failed = openOnAndroid(day);
  failed.dialog.onError?.(new Error('No activity'));
  await expect(failed.answer).rejects.toThrow('No activity');
});

test("iOS's wheel takes and gives a wall-clock time", () => {
  const picker = createPhoneDatePicker();
  if (!('Wheel' in picker)) throw new Error('iOS has a wheel');
  const onChange = jest.fn();
  render(
    createElement(picker.Wheel, {
      ...day,
      mode: 'time',
      value: '02:30',
      onChange,
    }),
  );
  const [wheel] = jest.mocked(DateTimePicker).mock.lastCall!;
  wheel.onValueChange?.(EVENT, new Date(2025, 0, 15, 18, 5));

  expect([wheel.value.getHours(), wheel.value.getMinutes()]).toEqual([2, 30]);
  expect(wheel).toMatchObject({ locale: 'hi-IN', themeVariant: 'dark' });
  expect(onChange).toHaveBeenCalledWith('18:05');
});
