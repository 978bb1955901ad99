import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before its screen closes with unsaved input, by button, gesture or Android's Back. */
export function DiscardGuard({ hasChanges, onDiscard }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      text={t('discard.text')}
      confirmLabel={t('discard.confirm')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        onDiscard?.();
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
