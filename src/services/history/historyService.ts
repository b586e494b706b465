import type { CoreServices } from '../createCoreServices';

export function createHistoryService(_services: CoreServices) {
  return Promise.resolve({ start: () => () => undefined });
}
