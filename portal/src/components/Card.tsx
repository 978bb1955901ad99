import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import styles from './Card.module.css';

interface CardProps {
  title?: string;
  actions?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, actions, className, children }: CardProps): ReactNode {
  return (
    <section className={clsx('stack', styles.card, className)} aria-label={title}>
      {title && (
        <div className="row spread">
          <h2>{title}</h2>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}

export function LinkCard({ className, ...linkProps }: LinkProps): ReactNode {
  return <Link className={clsx(styles.card, styles.link, className)} {...linkProps} />;
}
