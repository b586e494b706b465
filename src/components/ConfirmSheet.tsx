import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { SlideToConfirm } from './SlideToConfirm';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Replaces the confirm button with a slider, for an action on hardware. */
  requiresSlide?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  requiresSlide = false,
  onConfirm,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirmAndClose() {
    sheet.onClose();
    onConfirm();
  }

  return (
    <BottomSheet {...sheet}>
      <AppText className="pb-2 leading-[21px]">{message}</AppText>
      {requiresSlide ? (
        <SlideToConfirm label={confirmLabel} onConfirm={confirmAndClose} />
      ) : (
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={confirmAndClose}
        />
      )}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </BottomSheet>
  );
}
