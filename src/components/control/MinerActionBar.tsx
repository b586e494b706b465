import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasEditableSettings } from '../../domain/changeValidation';
import type { Miner } from '../../domain/miner';
import { useServices } from '../../hooks/useServices';
import { useFleet, useMiner, useNetworkProblem } from '../../hooks/useStores';
import { selectStatus } from '../../store/fleetStore';
import { AppText } from '../AppText';
import { ConfirmSheet } from '../ConfirmSheet';
import { showToast } from '../Toast';
import { ActionButtonRow, type BarAction } from './ActionButtonRow';
import { useControlOperation } from './useControlOperation';
import { useReboot } from './useReboot';
import { useResultReporter } from './useResultReporter';

function MinerActions({ miner }: { miner: Miner }) {
  const { id, name, capabilities } = miner;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = useServices();
  const hasNetworkProblem = useNetworkProblem() !== null;
  const isPaused = useFleet((state) => selectStatus(state, id).reading?.isPaused ?? false);
  const hasReading = useFleet((state) => selectStatus(state, id).reading !== null);
  const { reportSuccess, reportFailure } = useResultReporter();
  const identify = useControlOperation(id);
  const pause = useControlOperation(id);
  const { requestReboot, isRebooting, rebootSheets } = useReboot(miner);
  const [isConfirmingPause, setIsConfirmingPause] = useState(false);

  function identifyMiner() {
    identify.runOperation(
      () => control.identifyMiner(id),
      (result) => {
        if (result.outcome === 'failed') reportFailure(result);
        else if (result.isAcknowledged) reportSuccess(t('control.actions.identifying', { name }));
        else showToast(t('control.actions.identifyUnanswered', { name }), 'info');
      },
    );
  }

  function setPaused(shouldPause: boolean) {
    pause.runOperation(
      (oneTimeCode) => control.setPaused(id, shouldPause, oneTimeCode),
      (result) => {
        const successKey = shouldPause ? 'control.actions.paused' : 'control.actions.resumed';
        if (result.outcome === 'failed') reportFailure(result);
        else if (result.outcome === 'applied') reportSuccess(t(successKey, { name }));
        else showToast(t('control.actions.unconfirmed', { name }), 'info');
      },
    );
  }

  const isDisabled = hasNetworkProblem || identify.isRunning || pause.isRunning || isRebooting;
  const secondary = { variant: 'secondary', isDisabled } as const;
  const candidates: (BarAction | false)[] = [
    capabilities.includes('identify') && {
      ...secondary,
      label: t('control.actions.identify'),
      icon: 'flash-outline',
      isLoading: identify.isRunning,
      onPress: identifyMiner,
    },
    capabilities.includes('pause') && {
      ...secondary,
      label: t(isPaused ? 'control.actions.resume' : 'control.actions.pause'),
      icon: isPaused ? 'play-outline' : 'pause-outline',
      isLoading: pause.isRunning,
      onPress: () => (isPaused ? setPaused(false) : setIsConfirmingPause(true)),
    },
    capabilities.includes('reboot') && {
      ...secondary,
      label: t('control.actions.reboot'),
      icon: 'refresh-outline',
      isLoading: isRebooting,
      onPress: requestReboot,
    },
    hasEditableSettings(capabilities) && {
      variant: 'primary',
      label: t('control.title'),
      icon: 'options-outline',
      onPress: () => navigation.navigate('Control', { minerId: id }),
    },
  ];
  const actions = candidates.filter((action) => action !== false);

  if (actions.length === 0) {
    return (
      <AppText variant="note" className="text-center">
        {t(hasReading ? 'control.actions.none' : 'control.actions.noneYet')}
      </AppText>
    );
  }
  return (
    <>
      <ActionButtonRow actions={actions} />
      <ConfirmSheet
        isVisible={isConfirmingPause}
        title={t('control.actions.pauseTitle', { name })}
        message={t('control.actions.pauseMessage')}
        confirmLabel={t('control.actions.pauseConfirm')}
        onClose={() => setIsConfirmingPause(false)}
        onConfirm={() => setPaused(true)}
      />
      {rebootSheets}
      {identify.promptSheet}
      {pause.promptSheet}
    </>
  );
}

export function MinerActionBar({ minerId }: { minerId: string }) {
  const miner = useMiner(minerId);
  // The key keeps an open confirmation from passing to the next miner of a tablet's detail pane.
  return miner ? <MinerActions key={minerId} miner={miner} /> : null;
}
