import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteEntryButtonProps {
  isBusy: boolean;
  onConfirm: () => void;
}

export function DeleteEntryButton({ isBusy, onConfirm }: DeleteEntryButtonProps): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        Icon={Trash}
        label={t('deletion.action')}
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('deletion.title')}
        text={t('deletion.text')}
        confirmLabel={t('common:actions.delete')}
        onClose={() => setIsConfirming(false)}
        onConfirm={onConfirm}
      />
    </>
  );
}
