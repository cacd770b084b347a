export const PERMISSION_CONTROLS = [
  { name: 'cameraPermission', label: 'Camera permission', values: ['granted', 'denied'] },
];

export function createFakePermissions(getSettings, setSettings) {
  const getCameraStatus = async () => getSettings().cameraPermission ?? 'granted';
  return {
    getCameraStatus,
    requestCamera: getCameraStatus,
    openSettings: async () => setSettings({ hasOpenedSystemSettings: true }),
  };
}
