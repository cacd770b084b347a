import { useState } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import { HEALTH_STORE_NAMES } from '../utils/healthMessages';

/** `requestAccess` asks the system, then calls `onGranted` or sets `status` to the obstacle. */
export function useHealthAccess(onGranted) {
  const { healthStore, crashReporter } = useServices();
  const [status, setStatus] = useState(null);

  async function requestAccess() {
    const newStatus = await healthStore.requestAccess().catch((error) => {
      crashReporter.reportError(error);
      return 'failed';
    });
    setStatus(newStatus);
    if (newStatus === 'granted') await onGranted();
    return newStatus;
  }

  return { storeName: HEALTH_STORE_NAMES[healthStore.source], status, requestAccess };
}
