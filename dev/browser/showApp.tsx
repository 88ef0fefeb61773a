import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { i18n } from '../../src/i18n';
import type { OpenSqlite } from '../../src/services/sqlite';
import { parameter } from './address';
import { loadFonts } from './fonts';
import { createBrowserServices } from './services';

/** The width from which the page draws a frame and has room for the panel. */
const wide = matchMedia('(min-width: 900px)');

export const showApp = async (openSqlite: OpenSqlite) => {
  loadFonts();
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  const device = createBrowserServices(openSqlite);
  if (parameter('sample')) {
    const { loadSample } = await import('./sample');
    // The app still starts, and shows its own error if the database will not open.
    await loadSample(device.services).catch(console.error);
    // Whoever made these bookings would have been asked by now.
    device.notifier.state.set({ asked: true });
  }
  // As on a phone, a hidden screen is taken out of the page.
  enableScreens();
  registerRootComponent(() => <App services={device.services} />);

  const showPanel = async () => (await import('../panel')).showPanel(device);
  if (wide.matches) await showPanel();
  else wide.addEventListener('change', showPanel, { once: true });
};
