import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  text: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`; it may close the screen. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const pendingConfirmation = useRef<(() => void) | null>(null);

  function handleConfirm(): void {
    sheetProps.onClose();
    // iOS can drop the dismissal of a modal screen while the sheet over it is still closing.
    if (Platform.OS === 'ios') pendingConfirmation.current = onConfirm;
    else onConfirm();
  }

  function handleDismiss(): void {
    pendingConfirmation.current?.();
    pendingConfirmation.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismiss={handleDismiss}>
      <AppText>{text}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={t('actions.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
