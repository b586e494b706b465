import type { CoreServices } from '../createCoreServices';

export function createRecoveryService(_services: CoreServices) {
  return Promise.resolve({ start: () => () => undefined });
}
