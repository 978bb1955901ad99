import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RotateCw, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import styles from './States.module.css';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text?: string;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <div className={styles.empty}>
      <svg className={styles.drawing} viewBox="0 0 220 150" aria-hidden>
        <circle cx={62} cy={46} r={15} fill="var(--color-highlight)" />
        <g fill="var(--color-accent)">
          <path d="M0 86Q40 52 88 76T220 58V150H0Z" opacity={0.25} />
          <path d="M0 104Q52 78 116 98T220 92V150H0Z" opacity={0.4} />
        </g>
        <path
          d="M48 150Q104 122 70 108Q52 98 74 91H80Q68 99 90 106Q134 122 112 150Z"
          fill="var(--color-background)"
        />
        <path d="M126 136L131 48Q152 38 173 48L178 136Z" fill="var(--color-surface)" />
        <path d="M173 48L181 54L186 132L178 136Z" fill="var(--color-border)" />
        <rect x={136} y={56} width={32} height={32} rx={6} fill="var(--color-hero)" />
        <Icon x={142} y={62} size={20} color="var(--color-highlight)" />
        <path d="M164 106H141M149 98L141 106L149 114" className={styles.arrow} />
      </svg>
      <h2>{title}</h2>
      {text && <p className="muted">{text}</p>}
      {action}
    </div>
  );
}

export function LoadingState({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="stack" role="status" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className={styles.skeleton} />
      ))}
    </div>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  return (
    <div role="alert">
      <EmptyState
        icon={CloudOff}
        title={t('failure.title')}
        text={describeError(error)}
        action={
          <Button icon={RotateCw} onClick={onRetry}>
            {t('actions.retry')}
          </Button>
        }
      />
    </div>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states. Loaded data stays on screen if a refetch fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <LoadingState />;
}
