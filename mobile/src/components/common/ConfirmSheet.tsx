import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  text: string;
  confirmLabel: string;
  isDestructive?: boolean;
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
  return (
    <Sheet {...sheetProps}>
      <AppText>{text}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={t('actions.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
