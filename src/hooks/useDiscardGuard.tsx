import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../components/ConfirmSheet';

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Render `discardSheet`, and call
 * `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  const discardSheet = (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardSheet, allowLeaving };
}
