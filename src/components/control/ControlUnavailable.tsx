import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ControlFailure, ControlFailureReason } from '../../domain/controlResult';
import type { ButtonAction } from '../Button';
import { EmptyState } from '../EmptyState';
import { DeletedMinerState } from '../miner/DeletedMinerState';
import { CredentialSheet } from '../minerForm/CredentialSheet';
import { describeFailure } from './controlText';

const WRONG_DEVICE = { icon: 'help-circle-outline', titleKey: 'wrongDevice' } as const;
const OTHER_FAILURE = { icon: 'alert-circle-outline', titleKey: 'other' } as const;
const APPEARANCES = {
  unreachable: { icon: 'cloud-offline-outline', titleKey: 'unreachable' },
  no_network: { icon: 'wifi-outline', titleKey: 'unreachable' },
  wrong_device: WRONG_DEVICE,
  other_worker: WRONG_DEVICE,
  unverified: WRONG_DEVICE,
  invalid_reply: WRONG_DEVICE,
  unauthorized: { icon: 'lock-closed-outline', titleKey: 'locked' },
  unsupported: { icon: 'eye-outline', titleKey: 'unsupported' },
} as const;

function hasAppearance(reason: ControlFailureReason): reason is keyof typeof APPEARANCES {
  return reason in APPEARANCES;
}

interface ControlUnavailableProps {
  minerId: string;
  failure: ControlFailure;
  onRetry: () => void;
}

/** Says why the settings could not be read, with the next step as a button. */
export function ControlUnavailable({ minerId, failure, onRetry }: ControlUnavailableProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { reason } = failure;
  if (reason === 'miner_deleted') return <DeletedMinerState />;
  const { icon, titleKey } = hasAppearance(reason) ? APPEARANCES[reason] : OTHER_FAILURE;

  function listActions(): ButtonAction[] {
    if (reason === 'unsupported') {
      return [{ label: t('common.done'), onPress: () => navigation.goBack() }];
    }
    if (reason === 'unauthorized') {
      return [
        { label: t('control.blocked.enterPassword'), onPress: () => setIsSheetVisible(true) },
      ];
    }
    const retry = { label: t('common.retry'), onPress: onRetry };
    const editMiner = {
      label: t('control.blocked.editMiner'),
      onPress: () => navigation.navigate('MinerForm', { minerId }),
    };
    // Without a network, the screen's banner offers the next step.
    return reason === 'no_network' ? [] : [retry, editMiner];
  }

  return (
    <>
      <EmptyState
        icon={icon}
        iconTone={titleKey === 'wrongDevice' ? 'caution' : undefined}
        title={t(`control.blocked.${titleKey}`)}
        message={
          reason === 'unsupported'
            ? t('control.blocked.unsupportedMessage')
            : describeFailure(t, failure)
        }
        actions={listActions()}
      />
      <CredentialSheet
        minerId={minerId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSaved={onRetry}
      />
    </>
  );
}
