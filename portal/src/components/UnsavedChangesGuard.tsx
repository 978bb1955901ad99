import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

/** Pass as `state` to `navigate` after a save, so that the guard lets the navigation through. */
export const SAVED_STATE = { isSaved: true };

/** Asks before a link, the back button or closing the tab discards changes. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const state = nextLocation.state as typeof SAVED_STATE | null;
    const isSaved = historyAction !== 'POP' && state?.isSaved;
    return isDirty && !isSaved && currentLocation.pathname !== nextLocation.pathname;
  });

  useEffect(() => {
    if (!isDirty) return;
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isDirty]);

  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      title={t('unsaved.title')}
      text={t('unsaved.text')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      isDestructive
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    />
  );
}
