import { useTranslation } from 'react-i18next';

import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useMiner } from '../../hooks/useStores';
import { ConfirmSheet } from '../ConfirmSheet';
import { showToast } from '../Toast';

export function DeleteMinerSheet({ minerId, onClose }: { minerId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { miners } = useServices();
  const reportSave = useSaveReporter();
  const name = useMiner(minerId)?.name;
  if (name === undefined) return null;

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('fleet.delete.title', { name })}
      message={t('fleet.delete.message')}
      confirmLabel={t('fleet.delete.confirm')}
      onClose={onClose}
      onConfirm={() =>
        reportSave(
          miners.deleteMiner(minerId).then(() => showToast(t('fleet.delete.done', { name }))),
        )
      }
    />
  );
}
