import { registerRootComponent } from 'expo';
import App from './App';
import { createPhoneServices } from './src/services/phoneServices';

// Made here, since Android may run this file without a screen to report a notification.
const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);
