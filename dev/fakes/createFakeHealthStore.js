export const HEALTH_CONTROLS = [];

export function createFakeHealthStore() {
  return {};
}
