export function FleetHashrateTrend(_props: { coin: import('../../domain/miner').Coin }) {
  return null;
}
