export { useActiveProgram } from './hooks/usePrograms';
export { estimateDurationMinutes } from './utils/estimateDurationMinutes';
