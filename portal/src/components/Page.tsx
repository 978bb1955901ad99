import clsx from 'clsx';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import styles from './Page.module.css';
import { PageHeading } from './PageHeading';

interface PageProps {
  title: string;
  subtitle?: string;
  back?: { to: string; label: string };
  actions?: ReactNode;
  isNarrow?: boolean;
  children: ReactNode;
}

/** A page's heading and content. It also sets the title of the browser tab. */
export function Page({ title, subtitle, back, actions, isNarrow, children }: PageProps): ReactNode {
  return (
    <div className={clsx('stack', styles.page, isNarrow && styles.narrow)}>
      <title>{`${title} · Vieiro`}</title>
      <div className="row spread">
        <div className="stack tight">
          {back && (
            <Link to={back.to} className={styles.back}>
              <ChevronLeft size={18} />
              {back.label}
            </Link>
          )}
          <PageHeading>{title}</PageHeading>
          {subtitle && <p className="muted">{subtitle}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
