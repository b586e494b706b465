import type { WidgetSnapshot } from '../../widgets/widgetSnapshot';
import type { PlatformAdapters } from '../adapters';
import type { Clock } from '../clock';

// Metro resolves this module to its .ios or .android file, so neither bundle imports the other
// system's libraries.

export function createSystemAdapters(
  clock: Clock,
): Pick<PlatformAdapters, 'localNetwork' | 'syncStore' | 'widgets'>;

/** Call at the entry file's module scope. */
export function registerWidgetHandler(
  clock: Clock,
  loadSnapshot: () => Promise<WidgetSnapshot>,
): void;
