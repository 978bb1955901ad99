import clsx from 'clsx';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useErrorMessage } from '../hooks/useErrorMessage';
import styles from './Notice.module.css';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof ICONS;
  children: ReactNode;
}

export function Notice({ tone = 'info', children }: NoticeProps): ReactNode {
  const Icon = ICONS[tone];
  return (
    <div
      className={clsx(styles.notice, styles[tone])}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon size={20} />
      <div>{children}</div>
    </div>
  );
}

/** Explains a failed request. Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const describeError = useErrorMessage();
  return error ? <Notice tone="danger">{describeError(error)}</Notice> : null;
}
