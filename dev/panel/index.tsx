import { createRoot } from 'react-dom/client';
import type { BrowserServices } from '../browser/services';
import Conditions from './Conditions';
import Faults from './Faults';
import Notifications from './Notifications';
import Samples from './Samples';

export const showPanel = ({ faults, notifier }: BrowserServices) => {
  const container = document.getElementById('panel');
  if (!container) throw new Error('The page has no place for the panel');
  createRoot(container).render(
    <>
      <link rel="stylesheet" href="/panel.css" precedence="default" />
      <h2>Development panel</h2>
      <p>It stands in for the phone, and is no part of the app.</p>
      <Samples />
      <Conditions />
      <Notifications notifier={notifier} />
      <Faults faults={faults} />
    </>,
  );
};
