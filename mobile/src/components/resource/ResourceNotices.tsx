import type { Resource } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

/** What a pilgrim must know before going there. */
export function ResourceNotices({ resource }: { resource: Resource }): ReactNode {
  const { t } = useTranslation('resource');
  const { category, rules, reportedClosed } = resource;
  return (
    <>
      {reportedClosed && <Notice tone="warning" text={t('notices.reportedClosed')} />}
      {category === 'defibrillator' && <Notice tone="warning" text={t('notices.defibrillator')} />}
      {category === 'hospital' && <Notice text={t('notices.hospital')} />}
      {category === 'out_of_hours' && <Notice text={t('notices.outOfHours')} />}
      {rules && rules.length > 0 && (
        <Notice text={rules.map((rule) => t(`rule.${rule}`)).join(' ')} />
      )}
    </>
  );
}
