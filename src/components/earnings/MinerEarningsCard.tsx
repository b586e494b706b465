export function MinerEarningsCard(_props: { minerId: string }) {
  return null;
}
