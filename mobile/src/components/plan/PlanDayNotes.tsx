import { countBedsInSeason, type BedVillage } from '@vieiro/common/plan/bedVillages';
import type { PathStop } from '@vieiro/common/plan/dayPlan';
import type { WalkDay } from '@vieiro/common/walk/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';

interface PlanDayNotesProps {
  days: WalkDay[];
  stops: PathStop[];
  dayIndex: number;
  /** Undefined while the lodgings load. */
  bedVillages: BedVillage[] | undefined;
}

/** The lodgings and the rest days at the end of a plan's day. */
export function PlanDayNotes({ days, stops, dayIndex, bedVillages }: PlanDayNotesProps): ReactNode {
  const { t } = useTranslation('plan');
  const day = days[dayIndex];
  const restDayCount = dayIndex < days.length - 1 ? (stops[dayIndex + 1]?.restDayCount ?? 0) : 0;
  const count =
    bedVillages && day?.date ? countBedsInSeason(bedVillages, day.endKm, day.date) : null;
  return (
    <>
      {count !== null && (
        <AppText variant="secondary" color={count > 0 ? 'textMuted' : 'warning'}>
          {count > 0 ? t('lodgingCount', { count }) : t('noBed')}
        </AppText>
      )}
      {restDayCount > 0 && (
        <AppText variant="secondaryStrong" color="accent">
          {t('thenRest', { count: restDayCount })}
        </AppText>
      )}
    </>
  );
}
