import { registerRootComponent } from 'expo';
import App from '../../App';
import type { OpenSqlite } from '../../src/services/sqlite';
import { loadFonts } from './fonts';
import { createBrowserServices } from './services';

/** The width from which the page draws a frame and has room for the panel. */
const wide = matchMedia('(min-width: 900px)');

export const showApp = async (openSqlite: OpenSqlite) => {
  loadFonts();
  const device = createBrowserServices(openSqlite);
  registerRootComponent(() => <App services={device.services} />);

  const showPanel = async () => (await import('../panel')).showPanel(device);
  if (wide.matches) await showPanel();
  else wide.addEventListener('change', showPanel, { once: true });
};
