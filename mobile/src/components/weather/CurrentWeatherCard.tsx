import { SPACING } from '@vieiro/common/tokens';
import Droplets from 'lucide-react-native/icons/droplets';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useFormat } from '../../hooks/format/useFormat';
import { useWeatherFormat } from '../../hooks/weather/useWeatherFormat';
import { useTheme } from '../../styles/theme';
import type { Forecast } from '../../utils/weather/forecast';
import { computeSunTimes, isNight } from '@vieiro/common/time/sun';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WeatherIcon } from './WeatherIcon';

export function CurrentWeatherCard({ forecast }: { forecast: Forecast }): ReactNode {
  const hasLargeText = useHasLargeText();
  const { t } = useTranslation('weather');
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const { formatTemperature, formatWind, formatRain } = useWeatherFormat();
  const { sunriseMs, sunsetMs } = computeSunTimes(forecast, useCurrentTime());
  const { tempC, symbol, windMs, precipMm } = forecast.current;
  const figures = [
    { Icon: Wind, label: t('wind'), value: formatWind(windMs) },
    { Icon: Droplets, label: t('rain'), value: formatRain(precipMm) },
    { Icon: Sunrise, label: t('sunrise'), value: formatTime(sunriseMs) },
    { Icon: Sunset, label: t('sunset'), value: formatTime(sunsetMs) },
  ];
  return (
    <Card variant="hero" style={styles.card}>
      <View>
        <AppText role="heading" variant="label" color="onHeroMuted" maxFontSizeMultiplier={1.5}>
          {forecast.placeName}
        </AppText>
        <View style={styles.row}>
          <AppText
            variant="display"
            color="onHero"
            maxFontSizeMultiplier={1}
            style={styles.temperature}
          >
            {formatTemperature(tempC)}
          </AppText>
          <WeatherIcon
            symbol={symbol}
            isNight={isNight(forecast, forecast.fetchedAtMs)}
            size={80}
            color={colors.highlight}
          />
        </View>
        <AppText variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.6}>
          {t([`symbol.${symbol}`, 'symbol.unknown'])}
        </AppText>
      </View>
      <View style={[styles.row, styles.figures]}>
        {figures.map(({ Icon, label, value }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${value}`}
            style={[styles.figure, hasLargeText && styles.gridFigure]}
          >
            <Icon size={17} color={colors.onHero} />
            <AppText variant="secondary" color="onHero" maxFontSizeMultiplier={1.6}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  temperature: { fontSize: 64, lineHeight: 80 },
  figures: { flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  gridFigure: { minWidth: '45%' },
});
