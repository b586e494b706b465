import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card, CardBody } from '../../components/Card';
import { FieldMessage } from '../../components/FieldMessage';
import { CredentialFields } from '../../components/minerForm/CredentialFields';
import type { MinerForm } from './useMinerForm';

/** Appears once the miner's firmware is known to have a password or key. */
export function AccessCard({ form }: { form: MinerForm }) {
  const { t } = useTranslation();
  const { driver, result, hasStoredCredential } = form.connection;
  const { credentialInput, setCredentialInput, clearResult } = form.connection;
  if (!driver?.credential) return null;

  const detection = result && 'device' in result ? result : null;
  const isLocked = detection !== null && !detection.device.reading;
  const isOptional = detection !== null && !isLocked && !detection.hasOfferedCredential;
  const isRefused = isLocked && detection.hasOfferedCredential;

  return (
    <Card heading={t('minerForm.credential.heading')}>
      <CardBody>
        {isOptional && <AppText variant="note">{t('minerForm.credential.optional')}</AppText>}
        {isLocked && !isRefused && (
          <FieldMessage kind="caution" message={t('minerForm.credential.missing')} />
        )}
        <CredentialFields
          driver={driver}
          input={credentialInput}
          error={isRefused ? t('minerForm.credential.refused') : null}
          placeholder={hasStoredCredential ? t('minerForm.credential.unchanged') : undefined}
          onChange={(input) => {
            setCredentialInput(input);
            if (isRefused) clearResult();
          }}
        />
        <AppText variant="note">{t('minerForm.credential.storage')}</AppText>
      </CardBody>
    </Card>
  );
}
