import { ALERT_TABLES } from './v1/alertTables';
import { CONTROL_TABLES } from './v1/controlTables';
import { FLEET_TABLES } from './v1/fleetTables';
import { HISTORY_TABLES } from './v1/historyTables';
import { RECOVERY_TABLES } from './v1/recoveryTables';

/** Entry n upgrades schema version n to n + 1. A released entry never changes; append a new one. */
export const MIGRATIONS: readonly string[] = [
  FLEET_TABLES + HISTORY_TABLES + ALERT_TABLES + CONTROL_TABLES + RECOVERY_TABLES,
];
