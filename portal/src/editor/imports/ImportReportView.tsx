import type { Schemas } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { formatCount } from '../labels';
import styles from './imports.module.css';

type FileReport = Schemas['FileReport'];

const MAX_LISTED_PROBLEMS = 500;
const COUNT_READERS: Record<string, (file: FileReport) => number | undefined> = {
  added: (file) => file.addedCount,
  updated: (file) => file.updatedCount,
  unchanged: (file) => file.unchangedCount,
  merged: (file) => file.mergedCount,
  dropped: (file) => file.retiredCount,
  ignored: (file) => file.ignoredCount,
  rejected: (file) => file.rejectedRows?.length,
};

export function ImportReportView({ report }: { report: Schemas['ImportReport'] }): ReactNode {
  const { files, skippedFiles } = report;
  const formatNames = [...new Set(files.map((file) => file.formatName))];
  return (
    <>
      {formatNames.map((name) => (
        <FormatCounts
          key={name}
          name={name}
          files={files.filter((file) => file.formatName === name)}
        />
      ))}
      <ProblemList
        title="Rejected rows"
        problems={files.flatMap(({ fileName, rejectedRows = [] }) =>
          rejectedRows.map(({ location, reason }) => ({
            origin: `${fileName}, ${location}`,
            reason,
          })),
        )}
      />
      <ProblemList
        title="Warnings"
        problems={files.flatMap(({ fileName, warnings = [] }) =>
          warnings.map((reason) => ({ origin: fileName, reason })),
        )}
      />
      <ProblemList
        title="Skipped files"
        problems={skippedFiles.map(({ fileName, reason }) => ({ origin: fileName, reason }))}
      />
      <p className="muted small">
        Merged rows joined a known place, dropped rows have left a newer edition, and ignored rows
        are of no use to a pilgrim. With this import there are{' '}
        {formatCount(report.resourceCount, 'place')}, and {report.surveyedStageCount} of{' '}
        {report.stageCount} stages have a surveyed track.
      </p>
    </>
  );
}

function FormatCounts({ name, files }: { name: string; files: FileReport[] }): ReactNode {
  return (
    <Card
      title={name}
      actions={<span className="muted small">{formatCount(files.length, 'file')}</span>}
    >
      <dl className={styles.counts}>
        {Object.entries(COUNT_READERS).map(([label, readCount]) => {
          const count = files.reduce((sum, file) => sum + (readCount(file) ?? 0), 0);
          return (
            <div key={label}>
              <dt className="muted small">{label}</dt>
              <dd className={count === 0 ? 'muted' : undefined}>{count.toLocaleString('en')}</dd>
            </div>
          );
        })}
      </dl>
    </Card>
  );
}

function ProblemList({
  title,
  problems,
}: {
  title: string;
  problems: { origin: string; reason: string }[];
}): ReactNode {
  if (problems.length === 0) return null;
  return (
    <Card title={title}>
      <ul className={styles.problems} tabIndex={0}>
        {problems.slice(0, MAX_LISTED_PROBLEMS).map(({ origin, reason }, index) => (
          <li key={index}>
            <strong>{origin}:</strong> {reason}
          </li>
        ))}
        {problems.length > MAX_LISTED_PROBLEMS && (
          <li>And {problems.length - MAX_LISTED_PROBLEMS} more.</li>
        )}
      </ul>
    </Card>
  );
}
