export { useLatestReadings } from './hooks/useLatestReadings';
