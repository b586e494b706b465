import type { CoreServices } from './createCoreServices';

export function createBackgroundService(_services: CoreServices) {
  return Promise.resolve({ start: () => () => undefined });
}
