export function MinerActionBar(_props: { minerId: string }) {
  return null;
}
