import type { CoreServices } from '../createCoreServices';
import { createAlertHistory } from './alertHistory';
import { createAlertMonitor } from './alertMonitor';
import { createBlockService } from './blockService';
import { createNotificationService } from './notificationService';
import { createPoolWatchService } from './poolWatchService';

export type AlertServices = Awaited<ReturnType<typeof createAlertServices>>;

export async function createAlertServices(core: CoreServices) {
  const notifications = createNotificationService(core);
  const blocks = await createBlockService(core);
  const poolWatch = await createPoolWatchService(core);
  const alertHistory = await createAlertHistory(core);
  const services = { notifications, blocks, poolWatch };
  const monitor = await createAlertMonitor({ ...core, ...services, alertHistory });
  const { deliverNotifications, start } = notifications;
  return { ...services, alerts: { ...alertHistory, ...monitor, deliverNotifications, start } };
}
