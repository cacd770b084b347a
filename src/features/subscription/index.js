export { useTier } from './hooks/useTier';
