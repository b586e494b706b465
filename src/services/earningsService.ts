import type { CoreServices } from './createCoreServices';

export function createEarningsService(_services: CoreServices) {
  return Promise.resolve({});
}
