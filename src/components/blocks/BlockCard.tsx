export function BlockCard(_props: { minerId: string }) {
  return null;
}
