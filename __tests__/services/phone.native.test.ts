import { Appearance, AppState } from 'react-native';
import { systemPhone } from '../../src/services/phone';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
  getCurrencies: () => ['CHF', 'USD'],
  uses24HourClock: () => true,
}));
jest.useFakeTimers();

test("reads the phone's languages, first currency and clock", () => {
  expect(systemPhone.locale()).toEqual({
    languageTags: ['de-CH', 'en-US'],
    currency: 'CHF',
    uses24HourClock: true,
  });
});

test('hands the colour scheme back to the system', () => {
  const set = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  systemPhone.setColorScheme('dark');
  systemPhone.setColorScheme('system');
  expect(set.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test.each([
  ['active', 1],
  ['background', 0],
] as const)('while %s, waits for %i frame', async (state, frames) => {
  AppState.currentState = state;
  const painted = systemPhone.afterPaint();
  expect(jest.getTimerCount()).toBe(frames);

  jest.runAllTimers();
  await expect(painted).resolves.toBeUndefined();
});
