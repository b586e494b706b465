import type { CoreServices } from '../createCoreServices';

export function createControlServices(_services: CoreServices) {
  return Promise.resolve({});
}
