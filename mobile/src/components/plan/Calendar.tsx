import { addDays, getWeekdayIndex, type IsoDate } from '@vieiro/common/time/madrid';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@vieiro/common/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
/** Six weeks hold any month, and keep the calendar's height constant. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
const MAX_MONTH_DAY_COUNT = 31;
const MAX_FONT_SCALE = 1.4;

function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

interface CalendarProps {
  value: IsoDate;
  minDate: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function Calendar({ value, minDate, onChange }: CalendarProps): ReactNode {
  const { t } = useTranslation('plan');
  const { formatMonth, formatDateWithWeekday } = useFormat();
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const weekdayNames = t('calendar.weekdays').split(',');
  const gridStart = addDays(monthStart, -getWeekdayIndex(monthStart));

  function renderDate(date: IsoDate): ReactNode {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatDateWithWeekday(date)}
        aria-checked={isSelected}
        disabled={date < minDate}
        onPress={() => onChange(date)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <AppText color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          Icon={ChevronLeft}
          label={t('calendar.previous')}
          disabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <AppText aria-live="polite" variant="bodyStrong" isCentered style={styles.fill}>
          {formatMonth(Number(monthStart.slice(5, 7)))} {monthStart.slice(0, 4)}
        </AppText>
        <IconButton
          Icon={ChevronRight}
          label={t('calendar.next')}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, MAX_MONTH_DAY_COUNT)))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_INDEXES.map((index) => (
          <AppText
            key={index}
            variant="label"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {weekdayNames[index]}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('startDate')}>
        {WEEK_INDEXES.map((weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {WEEKDAY_INDEXES.map((index) => renderDate(addDays(gridStart, 7 * weekIndex + index)))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  // Seven touch targets need nearly the whole width of a small phone.
  calendar: { marginHorizontal: -10, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  selected: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
