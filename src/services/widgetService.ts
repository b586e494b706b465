import type { CoreServices } from './createCoreServices';

export function createWidgetService(_services: CoreServices) {
  return Promise.resolve({ start: () => () => undefined });
}
