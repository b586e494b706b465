import type { CoreServices } from '../createCoreServices';

export function createSyncService(_services: CoreServices) {
  return Promise.resolve({ start: () => () => undefined });
}
