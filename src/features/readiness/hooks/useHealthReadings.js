import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../shared/hooks/useServices';
import { useProfile } from '../../profile';
import { deriveOvernightReadings, getSampleInterval } from '../utils/deriveOvernightReadings';

/**
 * Returns `{ status, readings, refetch }` for the night that ends on `day`. Besides the health
 * store's statuses, `status` can be 'disabled', 'loading', 'failed' or 'empty'.
 */
export function useHealthReadings(day) {
  const { healthStore } = useServices();
  const { healthSyncEnabled } = useProfile();

  async function readHealthStore() {
    const status = await healthStore.getStatus();
    if (status !== 'granted') return { status };

    const values = deriveOvernightReadings(
      await healthStore.readSamples(getSampleInterval(day)),
      day,
    );
    if (values.sleepHours === null && values.hrvMs === null) return { status: 'empty' };
    return {
      status,
      readings: { ...values, source: healthStore.source, hrvMetric: healthStore.hrvMetric },
    };
  }

  const { data, isError, refetch } = useQuery({
    queryKey: ['healthReadings', day],
    queryFn: readHealthStore,
    enabled: healthSyncEnabled,
    gcTime: 0,
  });
  if (!healthSyncEnabled) return { status: 'disabled' };
  return { status: isError ? 'failed' : 'loading', ...data, refetch };
}
