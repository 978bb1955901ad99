import type { Schemas } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../components/Badge';
import { formatCount } from '../labels';

type JobSummary = Schemas['ImportJobSummary'];

export const POLL_INTERVAL_MS = 1000;

const STATUS_BADGES: Record<JobSummary['status'], BadgeProps> = {
  checking: { children: 'Checking' },
  checked: { tone: 'warning', children: 'Ready to apply' },
  applying: { children: 'Applying' },
  applied: { tone: 'accent', children: 'Applied' },
  failed: { tone: 'danger', children: 'Failed' },
};

export function ImportStatusBadge({ status }: JobSummary): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}

export function isJobRunning({ status }: JobSummary): boolean {
  return status === 'checking' || status === 'applying';
}

export function getJobTitle({ fileNames: [firstName = '', ...otherNames] }: JobSummary): string {
  return otherNames.length > 0
    ? `${firstName} and ${formatCount(otherNames.length, 'other file')}`
    : firstName;
}
