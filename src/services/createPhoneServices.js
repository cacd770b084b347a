import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { billing } from './billing';
import { createCrashReporter } from './createCrashReporter';
import { fileStore } from './fileStore';
import { healthConnectStore } from './health/healthConnectStore';
import { healthKitStore } from './health/healthKitStore';
import { notifications } from './notifications/notifications';
import { permissions } from './permissions';
import { poseEstimator } from './pose/poseEstimator';
import { tokenStore } from './tokenStore';

export function createPhoneServices({ apiUrl }) {
  if (!apiUrl) throw new Error(`EXPO_PUBLIC_API_URL must be the server's URL, received ${apiUrl}`);

  // The app reads only `isConnected`, so the probe of a third-party host stays off. This drops
  // existing NetInfo listeners, so it runs before Bugsnag adds its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    billing,
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    fileStore,
    healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore,
    keyValueStore: AsyncStorage,
    notifications,
    permissions,
    poseEstimator,
    tokenStore,
  };
}
