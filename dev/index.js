import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DevRoot } from './DevRoot';
import { getDevSettings } from './devSettings';
import { createFakeBilling } from './fakes/createFakeBilling';

// The API runs on the computer that serves the bundle.
function getApiUrl() {
  const metroHostname = globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0];
  return (
    getDevSettings().apiUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`
  );
}

// Bugsnag and the Nitro modules throw when a browser evaluates them.
const createServices =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices
    : require('../src/services/createPhoneServices').createPhoneServices;

const services = {
  ...createServices({ apiUrl: getApiUrl() }),
  billing: createFakeBilling(getDevSettings),
};

registerRootComponent(() => <DevRoot services={services} />);
