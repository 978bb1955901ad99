import type { Schemas } from '@vieiro/common/api/types';
import { Check, Trash2, Undo2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/client';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/Notice';
import { Badge } from '../components/Badge';
import { getResourceTitleProps, RecordLink } from '../components/RecordLink';
import { Timestamp } from '../components/Timestamp';
import { PLATFORM_LABELS, TOPIC_LABELS } from '../labels';
import { useEditorMutation } from '../queries';
import styles from './feedback.module.css';

const TOPIC_TONES = { content: 'warning', bug: 'danger', idea: 'accent' } as const;

/** The encoding keeps a "?" in the sender's address from adding headers to the reply. */
function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function MessageCard({ message }: { message: Schemas['FeedbackMessage'] }): ReactNode {
  const { topic, text, email, resource, platform, appVersion, resolvedAt } = message;
  const params = { path: { id: message.id } };
  const [isConfirming, setIsConfirming] = useState(false);
  const update = useEditorMutation(() =>
    api.PATCH('/editor/feedback/{id}', { params, body: { isResolved: !resolvedAt } }),
  );
  const deletion = useEditorMutation(() => api.DELETE('/editor/feedback/{id}', { params }));
  const appName = [platform && PLATFORM_LABELS[platform], appVersion].filter(Boolean).join(' ');
  return (
    <Card className={styles.message}>
      <div className="row">
        <Badge tone={TOPIC_TONES[topic]}>{TOPIC_LABELS[topic]}</Badge>
        <span className="muted small">
          <Timestamp value={message.sentAt} />
          {appName && ` · ${appName}`}
        </span>
        {email && (
          <a className="small" href={buildMailUrl(email)}>
            {email}
          </a>
        )}
      </div>
      <p className={styles.text} lang={message.lang ?? undefined}>
        {text}
      </p>
      <ErrorNotice error={update.error} />
      <div className="row spread">
        <div className={styles.resource}>
          {resource && (
            <RecordLink
              to={`/editor/resources/${resource.id}`}
              {...getResourceTitleProps(resource)}
            />
          )}
        </div>
        <div className="row tight">
          <IconButton icon={Trash2} label="Delete message" onClick={() => setIsConfirming(true)} />
          <Button
            variant="secondary"
            icon={resolvedAt ? Undo2 : Check}
            isBusy={update.isPending}
            onClick={() => update.mutate()}
          >
            {resolvedAt ? 'Reopen' : 'Resolve'}
          </Button>
        </div>
      </div>
      {isConfirming && (
        <ConfirmDialog
          title="Delete this message?"
          text="The text and the sender’s address are erased. This cannot be undone."
          confirmLabel="Delete"
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
