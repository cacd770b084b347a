import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

/** A camera status is 'undetermined', 'granted' or 'denied'. The system photo picker needs none. */
export const permissions = {
  getCameraStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};
