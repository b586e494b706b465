export function PoolChangeNotice(_props: { minerId: string }) {
  return null;
}
