import { readAllAlerts } from '../src/db/alertRepository';
import { evaluateAlertRules, INITIAL_ALERT_STATE } from '../src/domain/alerts/alertRules';
import type { Observation } from '../src/domain/alerts/findings';
import type { AlertEffect } from '../src/domain/alerts/incident';
import type { MinerReading } from '../src/domain/reading';
import type { MinerStatus } from '../src/domain/status';
import { DEFAULT_THRESHOLDS } from '../src/domain/thresholds';
import { buildMiner, buildReading, buildStatus } from './builders';
import { START_TIME_MS } from './manualClock';
import type { TestApp } from './testApp';

const POLL_INTERVAL_MS = 10_000;

export type PollOverrides = Partial<Omit<Observation, 'reading' | 'status' | 'now'>> & {
  status?: Partial<MinerStatus>;
};

/** Feeds one miner's polls to the alert rules, 10 s apart, and collects the effects. */
export class RuleHarness {
  now = START_TIME_MS;
  state = INITIAL_ALERT_STATE;
  readonly effects: AlertEffect[] = [];

  get recorded() {
    return this.effects.filter(({ shouldRecord }) => shouldRecord).map(({ details }) => details);
  }

  get notified() {
    return this.effects.filter(({ shouldNotify }) => shouldNotify).map(({ details }) => details);
  }

  /** A null `values` is a poll without a reply. */
  runPolls(pollCount: number, values: Partial<MinerReading> | null, overrides: PollOverrides = {}) {
    const reading = values && buildReading(values);
    for (let index = 0; index < pollCount; index += 1) {
      this.now += POLL_INTERVAL_MS;
      const { state, effects } = evaluateAlertRules(this.state, {
        miner: buildMiner(),
        threshold: DEFAULT_THRESHOLDS.axeos,
        startupS: 45,
        poolDeviation: null,
        isMuted: false,
        isFleetUnreachable: false,
        ...overrides,
        now: this.now,
        reading,
        status: buildStatus({ ...(reading && { reading }), ...overrides.status }),
      });
      this.state = state;
      this.effects.push(...effects);
    }
    return this;
  }

  skipTime(durationMs: number) {
    this.now += durationMs;
    return this;
  }
}

/** The stored history, oldest first. */
export async function readAlerts(app: TestApp) {
  return (await readAllAlerts(app.services.database)).reverse();
}

export async function readAlertKinds(app: TestApp) {
  return (await readAlerts(app)).map(({ details }) => details.kind);
}

export function listNotificationTitles(app: TestApp): string[] {
  return app.phone.notifications.map(({ title }) => title);
}
