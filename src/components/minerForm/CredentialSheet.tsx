export function CredentialSheet(_props: { minerId: string; isVisible: boolean; onClose(): void; onSaved?(): void }) {
  return null;
}
