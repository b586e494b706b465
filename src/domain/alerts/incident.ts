import { z } from 'zod';

import { MINUTE_MS } from '../../constants/time';
import { isWithinWindow } from '../timeWindow';
import type { AlertDetails } from './alert';

/** A miner gets at most one alert of a kind in this time. Blocks and recovery are exempt. */
export const REPEAT_WINDOW_MS = 15 * MINUTE_MS;

/** A problem from its first poll until the miner is back in range. */
export const incidentSchema = z.object({
  pollCount: z.number(),
  /** The time of the incident's one alert. */
  alertedAt: z.number().nullable(),
  /** Set while the alert's notification is suppressed: the earliest time at which it may follow. */
  notifyAfterAt: z.number().nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

/** What one poll says about a problem. `inconclusive` neither starts nor ends an incident. */
export type Finding = 'in_range' | 'inconclusive' | Violation;

export interface Violation {
  details: AlertDetails;
  requiredPollCount: number;
}

export interface AlertEffect {
  details: AlertDetails;
  /** The time of the history entry, which is in the past for a suppressed notification. */
  createdAt: number;
  shouldRecord: boolean;
  shouldNotify: boolean;
}

export interface IncidentContext {
  now: number;
  /** The time of the miner's last alert of this kind. */
  lastAlertAt: number | undefined;
  /** Null unless notifications are suppressed at this poll. */
  suppressedUntilAt: number | null;
}

export function isWithinRepeatWindow(lastAlertAt: number | undefined, now: number): boolean {
  return isWithinWindow(lastAlertAt, REPEAT_WINDOW_MS, now);
}

export function advanceIncident(
  incident: Incident | null,
  finding: Finding,
  { now, lastAlertAt, suppressedUntilAt }: IncidentContext,
): { incident: Incident | null; effect?: AlertEffect } {
  if (finding === 'in_range') return { incident: null };
  if (finding === 'inconclusive') return { incident };

  const { details, requiredPollCount } = finding;
  const pollCount = Math.min((incident?.pollCount ?? 0) + 1, requiredPollCount);
  const alertedAt = incident?.alertedAt ?? null;
  if (!incident || alertedAt === null) {
    if (pollCount < requiredPollCount || isWithinRepeatWindow(lastAlertAt, now)) {
      return { incident: { pollCount, alertedAt: null, notifyAfterAt: null } };
    }
    const shouldNotify = suppressedUntilAt === null;
    return {
      incident: { pollCount, alertedAt: now, notifyAfterAt: suppressedUntilAt },
      effect: { details, createdAt: now, shouldRecord: true, shouldNotify },
    };
  }

  if (incident.notifyAfterAt === null) return { incident };
  if (suppressedUntilAt !== null)
    return { incident: { ...incident, notifyAfterAt: suppressedUntilAt } };
  if (now < incident.notifyAfterAt) return { incident };
  return {
    incident: { ...incident, notifyAfterAt: null },
    effect: { details, createdAt: alertedAt, shouldRecord: false, shouldNotify: true },
  };
}
