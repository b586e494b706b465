import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { ImportPreview } from '../../services/sync/fileTransfer';
import { AppText } from '../AppText';
import { Card, CardBody } from '../Card';
import { FieldMessage } from '../FieldMessage';
import { NavigationRow } from '../Rows';
import { ImportSheet } from './ImportSheet';
import { describeImportProblem } from './importText';

function hasAnythingToImport({ summary, restorableCount }: ImportPreview): boolean {
  return restorableCount > 0 || Object.values(summary).some((count) => count > 0);
}

export function FleetFileCard() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [notice, setNotice] = useState<ComponentProps<typeof FieldMessage> | null>(null);
  const showError = (message: string) => setNotice({ kind: 'error', message });

  function exportFile() {
    setNotice(null);
    sync.exportFleet().catch(() => showError(t('sync.file.exportFailed')));
  }

  async function pickFile() {
    setNotice(null);
    const picked = await sync.previewImport();
    if (!picked) return;
    if ('problem' in picked) showError(describeImportProblem(t, picked.problem));
    else if (hasAnythingToImport(picked)) setPreview(picked);
    else setNotice({ kind: 'success', message: t('sync.file.upToDate') });
  }

  return (
    <>
      <Card heading={t('sync.file.heading')}>
        <CardBody>
          <AppText variant="note">{t('sync.file.description')}</AppText>
        </CardBody>
        <NavigationRow
          icon="share-outline"
          label={t('sync.file.export')}
          trailingIcon={null}
          onPress={exportFile}
        />
        <NavigationRow
          icon="download-outline"
          label={t('sync.file.import')}
          trailingIcon={null}
          onPress={() => void pickFile().catch(() => showError(t('sync.file.readFailed')))}
        />
        {notice ? (
          <CardBody>
            <FieldMessage {...notice} />
          </CardBody>
        ) : null}
      </Card>
      {preview ? <ImportSheet preview={preview} onClose={() => setPreview(null)} /> : null}
    </>
  );
}
