import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNetworkState } from '../../hooks/device/useNetworkState';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import type { Weather } from '../../hooks/weather/useWeather';
import { useWeatherFormat } from '../../hooks/weather/useWeatherFormat';
import type { Forecast } from '../../utils/weather/forecast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { LinkFailureSheet } from '../resource/LinkFailureSheet';
import { CurrentWeatherCard } from './CurrentWeatherCard';
import { DailyForecast } from './DailyForecast';
import { HourlyForecast } from './HourlyForecast';
import { WarningNotice } from './WarningNotice';

const LICENCE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';

interface WeatherReportProps extends Pick<Weather, 'error' | 'retry'> {
  forecast: Forecast;
}

/** Says when the data is from, whenever it is outdated or cannot be refreshed. */
function AgeNotice({ forecast, error, retry }: WeatherReportProps): ReactNode {
  const { t } = useTranslation(['weather', 'common']);
  const { isConnected } = useNetworkState();
  const time = useWeatherFormat().formatMoment(forecast.fetchedAtMs);
  if (isConnected && !error && !forecast.isOutdated) return null;
  return (
    <Notice
      Icon={forecast.isOutdated ? ClockAlert : CloudOff}
      tone={forecast.isOutdated ? 'warning' : 'info'}
      title={forecast.isOutdated ? t('outdated') : undefined}
      text={t(isConnected ? 'age.notRefreshed' : 'age.offline', { time })}
      action={isConnected ? { label: t('common:actions.retry'), onPress: retry } : undefined}
    />
  );
}

export const WeatherReport = memo(function WeatherReport(props: WeatherReportProps): ReactNode {
  const { t } = useTranslation('weather');
  const { formatMoment } = useWeatherFormat();
  const links = useResourceLinks();
  const { forecast } = props;
  return (
    <>
      <AgeNotice {...props} />
      <CurrentWeatherCard forecast={forecast} />
      {forecast.warnings?.map((warning, index) => (
        <WarningNotice key={index} warning={warning} />
      ))}
      {!forecast.warnings && (
        <Notice title={t('warning.unavailable')} text={t('warning.unavailableText')} />
      )}
      <HourlyForecast forecast={forecast} />
      <DailyForecast days={forecast.days} />
      <View>
        {forecast.warnings?.length === 0 && !forecast.isOutdated && (
          <AppText variant="secondary" color="textMuted" isCentered>
            {t('warning.none')}
          </AppText>
        )}
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('credit', { time: formatMoment(forecast.fetchedAtMs) })}
        </AppText>
        <Button
          role="link"
          variant="link"
          label="Xunta de Galicia · CC BY-SA 4.0"
          onPress={() => links.openWebsite(LICENCE_URL)}
        />
      </View>
      <LinkFailureSheet links={links} />
    </>
  );
});
