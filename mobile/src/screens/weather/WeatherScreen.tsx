import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { LocationNotice } from '../../components/common/LocationNotice';
import { Screen } from '../../components/common/Screen';
import { CardSkeleton } from '../../components/common/Skeleton';
import { TownPicker } from '../../components/weather/TownPicker';
import { WeatherReport } from '../../components/weather/WeatherReport';
import { useFailureMessage } from '../../hooks/format/useFailureMessage';
import { useWeather } from '../../hooks/weather/useWeather';
import { useWeatherPlace } from '../../hooks/weather/useWeatherPlace';
import { classifyRequestFailure } from '../../lib/apiClient';
import { isOutsideCoverage } from '../../lib/weather/weatherCache';

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation(['weather', 'common']);
  const getFailureMessage = useFailureMessage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { place, selectedTown, towns, position, isOutsideGalicia, selectPosition, selectTown } =
    useWeatherPlace();
  const { forecast, isLoading, error, retry } = useWeather(place);
  const openPicker = () => setIsPickerVisible(true);

  function renderContent(): ReactNode {
    if (!place || isOutsideCoverage(error)) {
      return (
        <EmptyState
          Icon={CloudSun}
          title={t('prompt.title')}
          text={t(place || isOutsideGalicia ? 'prompt.outside' : 'prompt.text')}
          action={{ Icon: MapPin, label: t('chooseTown'), onPress: openPicker }}
        />
      );
    }
    if (forecast) return <WeatherReport forecast={forecast} error={error} retry={retry} />;
    if (isLoading) return <CardSkeleton />;
    return (
      <EmptyState
        Icon={CloudOff}
        title={t('missing')}
        text={getFailureMessage(error ? classifyRequestFailure(error) : 'offline')}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
  }

  return (
    <Screen kind="tab" title={t('common:tabs.weather')}>
      <View style={styles.chips}>
        <ChipRow>
          {position.permission.status !== 'refused' && (
            <Chip
              role="radio"
              Icon={Navigation}
              label={t('here')}
              isSelected={selectedTown === null && position.permission.status === 'granted'}
              onPress={selectPosition}
            />
          )}
          {towns.map((town) => (
            <Chip
              key={town}
              role="radio"
              label={shortenTownName(town)}
              isSelected={town === selectedTown}
              onPress={() => selectTown(town)}
            />
          ))}
          <Chip role="button" Icon={MapPin} label={t('allTowns')} onPress={openPicker} />
        </ChipRow>
      </View>
      {selectedTown === null && <LocationNotice position={position} />}
      {renderContent()}
      <TownPicker
        isVisible={isPickerVisible}
        selectedTown={selectedTown}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(town) => {
          selectTown(town);
          setIsPickerVisible(false);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -SPACING.lg } });
