import type { CoreServices } from '../createCoreServices';

export function createAlertServices(_services: CoreServices) {
  return Promise.resolve({
    alerts: { start: () => () => undefined },
    notifications: { requestPermission: () => Promise.resolve() },
  });
}
