import { colors } from '../../constants/theme';
import type { AlertKind, AlertMarker } from '../../domain/alerts/alert';
import type { MarkerGroup } from '../chart/ChartMarkers';

/** In drawing order, so that the more important mark covers the other. */
const MARKER_STYLES: { kind: AlertKind; color: string }[] = [
  { kind: 'best_share', color: colors.secondary },
  { kind: 'pool_changed', color: colors.strong },
  { kind: 'recovery', color: colors.online },
  { kind: 'low_hash', color: colors.faultText },
  { kind: 'high_temp', color: colors.caution },
  { kind: 'offline', color: colors.fault },
  { kind: 'block_found', color: colors.gold },
];

/** One group for each kind that occurs. */
export function groupAlertMarkers(
  markers: readonly AlertMarker[],
): (MarkerGroup & { kind: AlertKind })[] {
  return MARKER_STYLES.map(({ kind, color }) => ({
    kind,
    color,
    times: markers.filter((marker) => marker.kind === kind).map(({ createdAt }) => createdAt),
  })).filter(({ times }) => times.length > 0);
}
