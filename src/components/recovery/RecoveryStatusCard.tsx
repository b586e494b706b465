export function RecoveryStatusCard(_props: { minerId: string }) {
  return null;
}
