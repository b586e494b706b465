import { probeHost, type DetectionTarget, type HostProbe } from './detection';
import { inspectDevice, type InspectedDevice } from './inspection';
import { isMinerError } from './minerError';
import type { MinerNetwork } from './transport/minerNetwork';

export const FAST_PROBE_TIMEOUT_MS = 800;
/** For a miner whose Wi-Fi is weak or saves power. */
export const SLOW_PROBE_TIMEOUT_MS = 3000;
const SCAN_CONCURRENCY = 32;

export interface ScanOptions {
  probeTimeoutMs?: number;
  signal?: AbortSignal;
  onHostStart?(host: string): void;
  /** `device` is null for a host that is not a miner. */
  onHostEnd(host: string, device: InspectedDevice | null): void;
}

/** Probes `hosts` in the given order. Sends no credential, and resolves early when aborted. */
export async function scanHosts(
  network: MinerNetwork,
  hosts: string[],
  { probeTimeoutMs = FAST_PROBE_TIMEOUT_MS, signal, onHostStart, onHostEnd }: ScanOptions,
): Promise<void> {
  const remainingHosts = [...hosts];
  const identifications: Promise<void>[] = [];

  function ignoreMinerError(error: unknown): null {
    if (isMinerError(error)) return null;
    throw error;
  }

  async function identifyHost(target: DetectionTarget, probe: HostProbe | null): Promise<void> {
    const detected = await probe?.identifyDevice().catch(ignoreMinerError);
    const device = detected
      ? await inspectDevice(network, target, detected, null).catch(ignoreMinerError)
      : null;
    if (!signal?.aborted) onHostEnd(target.host, device);
  }

  async function probeRemainingHosts(): Promise<void> {
    for (
      let host = remainingHosts.shift();
      host && !signal?.aborted;
      host = remainingHosts.shift()
    ) {
      onHostStart?.(host);
      const target = { host, priority: 'scan' as const, signal, probeTimeoutMs };
      const probe = await probeHost(network, target).catch(ignoreMinerError);
      // Identification can take seconds, and does not hold one of the probing slots.
      identifications.push(identifyHost(target, probe));
    }
  }

  await Promise.all(Array.from({ length: SCAN_CONCURRENCY }, probeRemainingHosts));
  await Promise.all(identifications);
}
