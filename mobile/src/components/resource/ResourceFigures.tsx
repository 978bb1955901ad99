import type { Resource } from '@vieiro/common/api/types';
import { listWeekHours } from '@vieiro/common/schedule/openingHours';
import { MINUTES_PER_DAY } from '@vieiro/common/schedule/status';
import { LODGING_TYPES } from '@vieiro/common/walk/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentDate } from '../../hooks/device/useCurrentTime';
import { usePublicHolidays } from '../../hooks/explore/useResources';
import { useFormat } from '../../hooks/format/useFormat';
import { FigureRow, type Figure } from '../common/FigureRow';

/** Beds, price and, for a hostel, today's admission hours. */
export function ResourceFigures({ resource }: { resource: Resource }): ReactNode {
  const { t } = useTranslation('resource');
  const { formatNumber, formatPrice, formatMinuteOfDay } = useFormat();
  const date = useCurrentDate();
  const [today] = listWeekHours(resource, date, usePublicHolidays());
  const { type, bedCount, priceEur, reportedClosed } = resource;
  const [admission, ...laterIntervals] = today?.intervals ?? [];
  const hasAdmissionHours = type === 'hostel' && !reportedClosed && laterIntervals.length === 0;
  const isAccommodation = LODGING_TYPES.includes(type);

  const figures: Figure[] = [];
  if (bedCount) {
    figures.push({ value: formatNumber(bedCount), label: t('figures.beds', { count: bedCount }) });
  }
  if (priceEur != null) {
    const label = t(isAccommodation ? 'figures.perNight' : 'figures.price');
    figures.push({ value: formatPrice(priceEur), label });
  }
  if (hasAdmissionHours && admission && admission.endMin - admission.startMin < MINUTES_PER_DAY) {
    figures.push(
      { value: formatMinuteOfDay(admission.startMin), label: t('figures.opens') },
      { value: formatMinuteOfDay(admission.endMin), label: t('figures.doorCloses') },
    );
  }
  return figures.length > 0 ? <FigureRow figures={figures} /> : null;
}
