import type { Resource } from '@vieiro/common/api/types';
import { listWeekHours, type DayHours } from '@vieiro/common/schedule/openingHours';
import { MINUTES_PER_DAY } from '@vieiro/common/schedule/status';
import { capitalizeText } from '@vieiro/common/text/capitalizeText';
import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/device/useCurrentTime';
import { usePublicHolidays } from '../../hooks/explore/useResources';
import { useFormat } from '../../hooks/format/useFormat';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

/** Gives 29 February a date. */
const LEAP_YEAR = 2000;

interface HoursRow {
  label: string;
  value: string;
  isToday?: boolean;
}

function useHoursRows(resource: Resource): HoursRow[] {
  const { t } = useTranslation(['resource', 'common']);
  const { formatDate, formatMinuteOfDay, formatWeekday } = useFormat();
  const sourceText = useLocalizeText()(resource.openingHours);
  const date = useCurrentDate();
  const days = listWeekHours(resource, date, usePublicHolidays());

  function formatHours({ intervals }: DayHours): string {
    if (!intervals) return t('common:notKnown');
    if (intervals.length === 0) return t('status.closed');
    const ranges = intervals.map(({ startMin, endMin }) =>
      endMin - startMin >= MINUTES_PER_DAY
        ? t('hours.allDay')
        : `${formatMinuteOfDay(startMin)}–${formatMinuteOfDay(endMin)}`,
    );
    return ranges.join('\n');
  }

  const dayRows = days.map((day, index) => {
    const weekday = formatWeekday(day.weekdayIndex);
    const label = capitalizeText(weekday);
    return {
      label: day.isHoliday ? t('hours.holiday', { weekday: label }) : label,
      value: formatHours(day),
      isToday: index === 0,
    };
  });
  const todayValue = formatHours(days[0]!);
  const isUniform = dayRows.every((row) => row.value === todayValue);

  const rows: HoursRow[] = [];
  if (resource.schedule) {
    rows.push(...(isUniform ? [{ label: t('hours.wholeWeek'), value: todayValue }] : dayRows));
  }
  if (sourceText) rows.push({ label: t('hours.asPublished'), value: sourceText });
  if (resource.season) {
    const from = formatDate(`${LEAP_YEAR}-${resource.season.start}`);
    const to = formatDate(`${LEAP_YEAR}-${resource.season.end}`);
    rows.push({ label: t('hours.season'), value: `${from} – ${to}` });
  }
  return rows;
}

/** The hours of the coming seven days, and the season. */
export function ResourceHours({ resource }: { resource: Resource }): ReactNode {
  const { t } = useTranslation('resource');
  const rows = useHoursRows(resource);
  if (rows.length === 0 || resource.reportedClosed) return null;
  return (
    <Section title={t(resource.type === 'hostel' ? 'sections.admission' : 'sections.hours')}>
      <Card style={styles.card}>
        {rows.map(({ label, value, isToday }) => (
          <View key={label} accessible style={styles.row}>
            <AppText
              variant={isToday ? 'bodyStrong' : 'body'}
              color={isToday ? 'text' : 'textMuted'}
            >
              {label}
            </AppText>
            <AppText variant={isToday ? 'bodyStrong' : 'body'} style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  value: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
