import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MinerDriver } from '../../api/driver';
import { findDriver } from '../../api/registry';
import { useIsMounted } from '../../hooks/useIsMounted';
import { useServices } from '../../hooks/useServices';
import { useMiner } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { showToast } from '../Toast';
import { CredentialFields, EMPTY_CREDENTIAL_INPUT, toCredential } from './CredentialFields';

interface CredentialSheetProps {
  minerId: string;
  isVisible: boolean;
  onClose: () => void;
  /** Called after `onClose`, unless the miner refused the credential for reading. */
  onSaved?: () => void;
}

function CredentialForm({
  minerId,
  driver,
  onClose,
  onSaved,
}: Omit<CredentialSheetProps, 'isVisible'> & { driver: MinerDriver }) {
  const { t } = useTranslation();
  const { credentials, polling } = useServices();
  const [input, setInput] = useState(EMPTY_CREDENTIAL_INPUT);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isMounted = useIsMounted();

  /** Returns the error to show, or null. */
  async function saveAndVerify(): Promise<string | null> {
    const credential = toCredential(input, driver);
    if (!credential) return t('minerForm.credential.empty');
    await credentials.saveCredential(minerId, credential);
    const savedStatus = polling.getStatus(minerId);
    await polling.pollMiners([minerId]);
    const status = polling.getStatus(minerId);
    const hasResponded = status !== savedStatus && status.consecutiveFailures === 0;
    return hasResponded && status.state === 'unauthorized'
      ? t('minerForm.credential.refused')
      : null;
  }

  async function submitCredential() {
    if (isSaving) return;
    setIsSaving(true);
    const message = await saveAndVerify().catch(() => t('common.saveFailed'));
    setIsSaving(false);
    setError(message);
    if (message !== null) return;
    showToast(t('minerForm.credential.saved'));
    // A sheet that the user has closed must not repeat the operation that opened it.
    if (!isMounted()) return;
    onClose();
    onSaved?.();
  }

  return (
    <>
      <CredentialFields
        driver={driver}
        input={input}
        error={error}
        shouldFocus
        onChange={(changed) => {
          setInput(changed);
          setError(null);
        }}
        onSubmit={() => void submitCredential()}
      />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={() => void submitCredential()}
      />
      <AppText variant="note" className="text-center">
        {t('minerForm.credential.storage')}
      </AppText>
    </>
  );
}

/** Asks for a stored miner's password or API key, and saves it in the secure store. */
export function CredentialSheet({ isVisible, ...formProps }: CredentialSheetProps) {
  const { t } = useTranslation();
  const miner = useMiner(formProps.minerId);
  const driver = findDriver(miner?.driverId ?? null);
  if (!miner || !driver) return null;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('minerForm.credential.sheetTitle', { name: miner.name })}
      onClose={formProps.onClose}
    >
      <CredentialForm {...formProps} driver={driver} />
    </BottomSheet>
  );
}
