export function MinerHashratePanel(_props: { minerId: string; statusLine: import('react').ReactNode }) {
  return null;
}
