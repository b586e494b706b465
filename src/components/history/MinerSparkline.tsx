export function MinerSparkline(_props: { minerId: string }) {
  return null;
}
