export function FindMinerButton(_props: { minerId: string }) {
  return null;
}
