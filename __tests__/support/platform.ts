import { Platform } from 'react-native';

afterEach(() => jest.restoreAllMocks());

/** Until the test ends. */
export const runOn = (os: 'android' | 'ios') => {
  jest.replaceProperty(Platform, 'OS', os);
};
