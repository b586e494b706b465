import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChangeSummary } from '../../domain/sync/fleetChanges';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { MinerLimitError } from '../../services/minerService';
import type { ImportPreview } from '../../services/sync/fileTransfer';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldMessage } from '../FieldMessage';
import { SwitchRow, ValueRow } from '../Rows';
import { describeImportProblem } from './importText';

const COUNT_NAMES = ['addedCount', 'updatedCount', 'deletedCount', 'ruleCount'] as const;

function SummaryCard({ summary }: { summary: ChangeSummary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      {COUNT_NAMES.map((name) => (
        <ValueRow
          key={name}
          label={t(`sync.file.changes.${name}`)}
          value={formatter.formatInteger(summary[name])}
          valueTone={summary[name] > 0 ? 'strong' : 'secondary'}
        />
      ))}
    </Card>
  );
}

/** Shows what a file would change, imports it on confirmation, and shows what it changed. */
export function ImportSheet({ preview, onClose }: { preview: ImportPreview; onClose: () => void }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { file, summary, restorableCount } = preview;
  // A file that offers nothing but deleted miners was picked for the sake of those.
  const [shouldRestoreDeleted, setShouldRestoreDeleted] = useState(() =>
    COUNT_NAMES.every((name) => summary[name] === 0),
  );
  const [isImporting, setIsImporting] = useState(false);
  const [result, setResult] = useState<ChangeSummary | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function importFile() {
    setIsImporting(true);
    setError(null);
    try {
      setResult(await sync.importFleet(file, { shouldRestoreDeleted }));
    } catch (importError) {
      setError(
        importError instanceof MinerLimitError
          ? describeImportProblem(t, { reason: 'miner_limit' })
          : t('common.saveFailed'),
      );
    }
    setIsImporting(false);
  }

  if (result) {
    return (
      <BottomSheet isVisible title={t('sync.file.resultTitle')} onClose={onClose}>
        <SummaryCard summary={result} />
        <Button label={t('common.done')} onPress={onClose} />
      </BottomSheet>
    );
  }

  const addedCount = summary.addedCount + (shouldRestoreDeleted ? restorableCount : 0);
  return (
    <BottomSheet isVisible title={t('sync.file.previewTitle')} onClose={onClose}>
      <SummaryCard summary={{ ...summary, addedCount }} />
      {summary.deletedCount > 0 ? (
        <AppText variant="note" tone="caution">
          {t('sync.file.deletionNote')}
        </AppText>
      ) : null}
      {restorableCount > 0 ? (
        <Card>
          <SwitchRow
            label={t('sync.file.restore', { count: restorableCount })}
            description={t('sync.file.restoreNote')}
            isOn={shouldRestoreDeleted}
            onChange={setShouldRestoreDeleted}
          />
        </Card>
      ) : null}
      {error ? <FieldMessage kind="error" message={error} /> : null}
      <Button
        label={t('sync.file.confirm')}
        isLoading={isImporting}
        onPress={() => void importFile()}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
