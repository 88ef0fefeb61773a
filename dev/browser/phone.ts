import { systemPhone, type Phone } from '../../src/services/phone';

export const browserPhone: Phone = {
  ...systemPhone,
  openSettings: async () =>
    console.info(
      'A phone would open its settings. Here, permissions are in the panel and the address.',
    ),
  setColorScheme: scheme => {
    document.documentElement.style.colorScheme =
      scheme === 'system' ? '' : scheme;
  },
};
