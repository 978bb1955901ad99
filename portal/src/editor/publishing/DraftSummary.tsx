import type { Schemas } from '@vieiro/common/api/types';
import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { officialRoutesQuery } from '../../api/contentQueries';
import { GaliciaSketch } from '../../components/GaliciaSketch';
import { formatCount } from '../labels';
import styles from './publishing.module.css';

type DraftReview = Schemas['DraftReview'];

export function countChanges({ addedIds, changedIds, removedIds }: Schemas['ListChanges']): number {
  return addedIds.length + changedIds.length + removedIds.length;
}

function getHeadline({ hasChanges, changes }: DraftReview): string {
  if (!hasChanges) return 'Everything is published';
  const changeCount = changes.reduce((sum, list) => sum + countChanges(list), 0);
  return changeCount > 0
    ? formatCount(changeCount, 'unpublished change')
    : 'Holidays or emergency numbers have changed';
}

function getDetail({ publishedVersion, problems }: DraftReview): string {
  const versionText = publishedVersion
    ? `The current version is ${publishedVersion}.`
    : 'Nothing has been published yet.';
  return problems.length > 0
    ? `${versionText} Fix ${formatCount(problems.length, 'problem')} before publishing.`
    : versionText;
}

interface DraftSummaryProps {
  query: UseQueryResult<DraftReview>;
  action: ReactNode;
}

export function DraftSummary({
  query: { data: review, isError },
  action,
}: DraftSummaryProps): ReactNode {
  const routes = useQuery(officialRoutesQuery).data ?? [];
  const lines = routes.map(({ geometry }) => ({
    points: decodeGeometry(geometry),
    color: 'var(--color-on-hero-muted)',
  }));
  const pendingText = isError ? 'The changes could not be listed' : 'Looking for changes…';
  return (
    <section className={styles.summary} aria-label="Unpublished changes">
      <div className="stack">
        <div className="stack tight" role="status">
          <h2>{review ? getHeadline(review) : pendingText}</h2>
          {review && <p>{getDetail(review)}</p>}
        </div>
        {action && <div>{action}</div>}
      </div>
      <GaliciaSketch lines={lines} size={150} landColor="rgb(255 255 255 / 12%)" />
    </section>
  );
}
