import { SPACING } from '@vieiro/common/tokens';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { useWeatherFormat } from '../../hooks/weather/useWeatherFormat';
import { useTheme } from '../../styles/theme';
import type { Forecast } from '../../utils/weather/forecast';
import { isNight } from '@vieiro/common/time/sun';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WeatherIcon } from './WeatherIcon';

/** The hours that fit a phone's width. The others mount in a background render. */
const INITIAL_HOUR_COUNT = 7;

export function HourlyForecast({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const { formatTemperature, formatRain } = useWeatherFormat();
  const hourCount = useDeferredValue(Infinity, INITIAL_HOUR_COUNT);
  if (forecast.hours.length === 0) return null;
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.hours}
      >
        {forecast.hours.slice(0, hourCount).map(({ time, tempC, symbol, precipMm }) => {
          const timeMs = Date.parse(time);
          const rain = precipMm ? `≈${formatRain(precipMm)}` : null;
          const sky = t([`symbol.${symbol}`, 'symbol.unknown']);
          const label = [formatTime(timeMs), sky, formatTemperature(tempC), rain];
          return (
            <View
              key={time}
              accessible
              role="img"
              aria-label={label.filter(Boolean).join(', ')}
              style={styles.hour}
            >
              <AppText variant="secondary" color="textMuted">
                {formatTime(timeMs)}
              </AppText>
              <WeatherIcon
                symbol={symbol}
                isNight={isNight(forecast, timeMs)}
                size={24}
                color={colors.accent}
              />
              <AppText variant="bodyStrong">{formatTemperature(tempC)}</AppText>
              {rain && (
                <AppText variant="caption" color="accent">
                  {rain}
                </AppText>
              )}
            </View>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  hours: { padding: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.xl },
  hour: { alignItems: 'center', gap: 6 },
});
