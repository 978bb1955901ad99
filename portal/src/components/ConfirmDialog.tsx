import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorStatus } from '../api/errors';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { ErrorNotice, Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failure of the confirmed action. */
  error?: unknown;
  /** Explains an `error` with status 409. */
  conflictText?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={props.title} onClose={props.onClose}>
      <p className="muted">{props.text}</p>
      {props.conflictText && hasErrorStatus(props.error, 409) ? (
        <Notice tone="danger">{props.conflictText}</Notice>
      ) : (
        <ErrorNotice error={props.error} />
      )}
      <DialogActions>
        <Button variant="quiet" onClick={props.onClose}>
          {props.cancelLabel ?? t('actions.cancel')}
        </Button>
        <Button
          variant={props.isDestructive ? 'danger' : 'primary'}
          isBusy={props.isBusy}
          onClick={props.onConfirm}
        >
          {props.confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
