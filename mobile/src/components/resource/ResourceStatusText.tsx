import type { Resource, ResourceCategory } from '@vieiro/common/api/types';
import { getResourceStatus } from '@vieiro/common/schedule/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublicHolidays } from '../../hooks/explore/useResources';
import { useFormat } from '../../hooks/format/useFormat';
import { describeStatus } from '../../utils/describeStatus';
import { AppText } from '../common/AppText';

/** For open-air places and urgent care, "hours not known" would only put a pilgrim off. */
const CATEGORIES_WITHOUT_HOURS: ResourceCategory[] = [
  'bridge',
  'monument',
  'viewpoint',
  'archaeological_site',
  'nature',
  'water',
  'rest_area',
  'bus',
  'cash_machine',
  'out_of_hours',
  'emergency_department',
];

interface ResourceStatusTextProps {
  resource: Resource;
  timeMs: number;
}

export function ResourceStatusText({ resource, timeMs }: ResourceStatusTextProps): ReactNode {
  const { t } = useTranslation('resource');
  const format = useFormat();
  const status = getResourceStatus(resource, timeMs, usePublicHolidays());
  if (status.kind === 'unknown' && CATEGORIES_WITHOUT_HOURS.includes(resource.category))
    return null;
  const isHostel = resource.type === 'hostel';
  const { text, color } = describeStatus(status, { isHostel, t, format });
  return (
    <AppText variant={status.kind === 'unknown' ? 'secondary' : 'secondaryStrong'} color={color}>
      {text}
    </AppText>
  );
}
