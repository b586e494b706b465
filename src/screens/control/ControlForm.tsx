import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ApplyFooter } from '../../components/control/ApplyFooter';
import { PoolCard } from '../../components/control/PoolCard';
import { TuningCard } from '../../components/control/TuningCard';
import { useControlForm } from '../../components/control/useControlForm';
import { useReboot } from '../../components/control/useReboot';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { Screen } from '../../components/Screen';
import type { Miner } from '../../domain/miner';
import type { ControlState } from '../../domain/minerSettings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFleet, useNetworkProblem } from '../../hooks/useStores';
import { selectStatus } from '../../store/fleetStore';
import { runDetached } from '../../utils/runDetached';

export function ControlForm({ miner, initialState }: { miner: Miner; initialState: ControlState }) {
  const { t } = useTranslation();
  const hasNetworkProblem = useNetworkProblem() !== null;
  const runningFanPct = useFleet((fleet) => selectStatus(fleet, miner.id).reading?.fanPct ?? null);
  const form = useControlForm(miner, initialState);
  const { state, results, isApplying } = form;
  const { requestReboot, isRebooting, rebootSheets } = useReboot(miner, form.dismissRestart);
  const { discardSheet } = useDiscardGuard(form.changeCount > 0 && !isApplying);
  const restartAction = {
    label: t('control.reboot.now'),
    isLoading: isRebooting,
    onPress: requestReboot,
  };

  const canRestart = form.needsRestart && state.capabilities.includes('reboot');
  // The footer stays short, because it rides above the keyboard.
  const isRestartInFooter = canRestart && form.changeCount === 0;

  const footer = (
    <ApplyFooter
      changeCount={form.changeCount}
      results={results}
      failure={form.failure}
      isApplying={isApplying}
      isDisabled={hasNetworkProblem || isRebooting}
      restartAction={isRestartInFooter ? restartAction : null}
      onApply={() => runDetached(form.applyChanges())}
      onUndo={form.undoChanges}
    />
  );

  return (
    <Screen title={t('control.title')} subtitle={miner.name} body="form" footer={footer}>
      <FleetNotices />
      {state.capabilities.includes('pool') ? (
        <FormProvider {...form.poolForm}>
          <PoolCard
            coin={miner.coin}
            currentPool={state.settings.pool}
            editedPool={form.editedPool}
            result={results.pool}
            isDisabled={isApplying}
            onEdit={form.clearResults}
            onSelectSavedPool={(pool) => runDetached(form.selectSavedPool(pool))}
          />
        </FormProvider>
      ) : null}
      <TuningCard
        state={state}
        draft={form.draft}
        results={results}
        previousSettings={form.previousSettings}
        runningFanPct={runningFanPct}
        isDisabled={isApplying}
        onEdit={form.editTuning}
      />
      {form.needsRestart ? (
        <Banner
          surface="caution"
          icon="refresh-outline"
          message={t('control.reboot.neededMessage')}
          actions={canRestart && !isRestartInFooter ? [restartAction] : []}
        />
      ) : null}
      {form.promptSheet}
      {rebootSheets}
      {discardSheet}
    </Screen>
  );
}
