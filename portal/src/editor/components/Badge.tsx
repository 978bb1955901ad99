import { LANGUAGES, type Language } from '@vieiro/common/languages';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import styles from './Badge.module.css';

export interface BadgeProps {
  tone?: 'neutral' | 'accent' | 'warning' | 'danger';
  children: ReactNode;
}

export function Badge({ tone = 'neutral', children }: BadgeProps): ReactNode {
  return <span className={clsx(styles.badge, styles[tone])}>{children}</span>;
}

export function TranslationBadge({
  missingLanguages,
}: {
  missingLanguages: Language[];
}): ReactNode {
  if (missingLanguages.length === 0) return <span className="muted small">All languages</span>;
  if (missingLanguages.length === LANGUAGES.length)
    return <Badge tone="warning">No description</Badge>;
  return <Badge tone="warning">Lacks {missingLanguages.join(' ').toUpperCase()}</Badge>;
}
