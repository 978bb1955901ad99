import type { Schemas } from '@vieiro/common/api/types';
import { RADIUS, SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useWeatherFormat } from '../../hooks/weather/useWeatherFormat';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WeatherIcon } from './WeatherIcon';

type DayForecast = Schemas['DayForecast'];

/** The day's temperatures as a segment of the range of all `days`. */
function TemperatureBar({ day, days }: { day: DayForecast; days: DayForecast[] }): ReactNode {
  const styles = useStyles();
  const temperatures = days.flatMap(({ minC, maxC }) => [minC, maxC]).filter((c) => c !== null);
  const { minC, maxC } = day;
  return (
    <View style={styles.track}>
      {minC !== null && maxC !== null && (
        <>
          <View style={{ flex: minC - Math.min(...temperatures) }} />
          <View style={[styles.range, { flex: Math.max(maxC - minC, 1) }]} />
          <View style={{ flex: Math.max(...temperatures) - maxC }} />
        </>
      )}
    </View>
  );
}

export function DailyForecast({ days }: { days: DayForecast[] }): ReactNode {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { formatDayName, formatTemperature } = useWeatherFormat();
  if (days.length === 0) return null;
  return (
    <Card style={styles.card}>
      {days.map((day) => {
        const name = formatDayName(day.date);
        const [min, max] = [formatTemperature(day.minC), formatTemperature(day.maxC)];
        const percent = day.rainProbability;
        const rain = percent === null ? null : t('rainProbability', { percent });
        const sky = t([`symbol.${day.symbol}`, 'symbol.unknown']);
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={[name, sky, t('range', { min, max }), rain].filter(Boolean).join(', ')}
            style={styles.day}
          >
            <View style={hasLargeText ? styles.stackedName : styles.name}>
              <AppText variant="bodyStrong">{name}</AppText>
              {rain && (
                <AppText variant="caption" color="textMuted">
                  {rain}
                </AppText>
              )}
            </View>
            <WeatherIcon symbol={day.symbol} size={24} color={colors.accent} />
            <AppText color="textMuted" style={styles.temperature}>
              {min}
            </AppText>
            <TemperatureBar day={day} days={days} />
            <AppText variant="bodyStrong" style={styles.temperature}>
              {max}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: SPACING.lg },
  day: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { width: '36%' },
  stackedName: { width: '100%' },
  temperature: { minWidth: 32, textAlign: 'right' },
  track: {
    flex: 1,
    height: 6,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  range: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
