import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { findGroupWorkMode, type GroupAction } from '../../domain/groupAction';
import type { Miner } from '../../domain/miner';
import { keepWorkerSuffix } from '../../domain/savedPool';
import { useFleet } from '../../hooks/useStores';
import type { ControlStateResult } from '../../services/control/controlService';
import { selectStatus } from '../../store/fleetStore';
import { describeFailure, formatModeChange, formatPoolEndpoint } from '../control/controlText';
import { joinDetails } from '../miner/minerText';
import { CheckboxRow } from '../Rows';

interface PreviewRowProps {
  action: GroupAction;
  miner: Miner;
  read: ControlStateResult | undefined;
  requestRead: (minerId: string) => void;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** One miner that the action will change, with what will change. */
export function PreviewRow({ action, miner, read, requestRead, ...row }: PreviewRowProps) {
  const { t } = useTranslation();
  const worker = useFleet((state) => selectStatus(state, miner.id).reading?.poolWorker ?? null);
  const needsRead = action.kind === 'workMode' && !read;
  useEffect(() => {
    if (needsRead) requestRead(miner.id);
  }, [needsRead, requestRead, miner.id]);

  function describeChange(): string {
    switch (action.kind) {
      case 'pool':
        return `→ ${formatPoolEndpoint(action.pool)}\n${keepWorkerSuffix(action.pool.worker, worker)}`;
      case 'mode':
        return `${t(`common.modes.${miner.mode}`)} → ${t(`common.modes.${action.mode}`)}`;
      case 'workMode': {
        if (!read) return t('groups.preview.readingModes');
        if (read.outcome === 'failed') return describeFailure(t, read);
        const workMode = findGroupWorkMode(read.state, action.level);
        return typeof workMode === 'string'
          ? t(`groups.skipReasons.${workMode}`)
          : formatModeChange(t, read.state.settings.workMode, workMode);
      }
      default:
        return joinDetails([miner.model, miner.host]);
    }
  }

  return <CheckboxRow {...row} label={miner.name} detail={describeChange()} />;
}
