import type { PlatformAdapters } from '../platform/adapters';
import type { Unsubscribe } from '../platform/clock';
import { createAlertServices } from './alerts/createAlertServices';
import { createBackgroundService } from './backgroundService';
import { createControlServices } from './control/createControlServices';
import { createCoreServices } from './createCoreServices';
import { createEarningsService } from './earningsService';
import { createHistoryService } from './history/historyService';
import { startForegroundPolling } from './polling/foregroundSchedule';
import { createRecoveryService } from './recovery/recoveryService';
import { createRediscoveryService } from './rediscoveryService';
import { createScanService } from './scanService';
import { createSyncService } from './sync/syncService';
import { createWidgetService } from './widgetService';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Opens the database and loads every store. Starts no timer, so the background task can use it. */
export async function createServices(platform: PlatformAdapters) {
  const core = await createCoreServices(platform);
  const scan = createScanService(core);
  const rediscovery = await createRediscoveryService(core);
  const history = await createHistoryService(core);
  const earnings = await createEarningsService(core);
  const monitoring = { ...core, history, earnings, ...(await createAlertServices(core)) };
  const controlling = { ...monitoring, ...(await createControlServices(monitoring)) };
  const recovery = await createRecoveryService(controlling);
  const sync = await createSyncService(monitoring);
  const widgets = await createWidgetService(monitoring);
  const withWidgets = { ...controlling, scan, rediscovery, recovery, sync, widgets };
  return { ...withWidgets, background: await createBackgroundService(withWidgets) };
}

/** Starts the timers and subscriptions that live as long as the user interface. */
export function startServices(services: Services): Unsubscribe {
  const stopFunctions = [
    services.platform.lifecycle.onChange(services.locale.refreshLocale),
    services.history.start(),
    services.alerts.start(),
    services.recovery.start(),
    services.sync.start(),
    services.widgets.start(),
    services.background.start(),
    startForegroundPolling(services),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** The screens, the background task and the widgets share one instance. A failure can be retried. */
export function createServiceLoader(platform: PlatformAdapters): () => Promise<Services> {
  let loading: Promise<Services> | null = null;
  return () => {
    loading ??= createServices(platform).catch((error: unknown) => {
      loading = null;
      throw error;
    });
    return loading;
  };
}
