import type { createAlertServices } from '../alerts/createAlertServices';
import type { CoreServices } from '../createCoreServices';

export type ControlDependencies = CoreServices &
  Pick<Awaited<ReturnType<typeof createAlertServices>>, 'poolWatch'>;
