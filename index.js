import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createPhoneServices } from './src/services/createPhoneServices';

const services = createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
