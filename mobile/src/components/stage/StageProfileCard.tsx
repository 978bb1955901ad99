import { sampleElevation } from '@vieiro/common/geo/elevationProfile';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import type { WalkDay } from '@vieiro/common/walk/days';
import { findNearestVillage } from '@vieiro/common/walk/path';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ElevationProfile } from './ElevationProfile';
import { TrackLengthNote } from './TrackLengthNote';

/** Every km counts from the start of the day. */
interface StageProfileCardProps {
  day: WalkDay;
  color: string;
  positionKm: number | null;
  selectedKm: number | null;
  onSelectKm: (km: number | null) => void;
}

export const StageProfileCard = memo(function StageProfileCard({
  day,
  ...profileProps
}: StageProfileCardProps): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance, formatElevation } = useFormat();
  const { elevationsM, stage } = day;
  const { positionKm, selectedKm } = profileProps;
  if (day.mode === 'boat' || elevationsM.length === 0) return null;

  const lengthKm = day.endKm - day.startKm;
  const formatElevationAt = (km: number) =>
    formatElevation(sampleElevation(elevationsM, km / lengthKm) ?? 0);
  const highestM = (day.isAsPublished ? stage?.maxElevationM : null) ?? Math.max(...elevationsM);
  const village = findNearestVillage(day.villages, day.startKm + (selectedKm ?? 0));
  const captions =
    selectedKm === null
      ? [
          t('stage.highestPoint', { elevation: formatElevation(highestM) }),
          positionKm !== null && t('stage.youAreAt', { elevation: formatElevationAt(positionKm) }),
        ]
      : [
          `${formatDistance(selectedKm)} · ${formatElevationAt(selectedKm)}`,
          village && t('stage.near', { name: shortenTownName(village.name) }),
        ];
  return (
    <Card style={styles.card}>
      <View style={styles.captions}>
        {captions.filter(Boolean).map((caption, index) => (
          <AppText
            key={index}
            variant="secondary"
            color={selectedKm === null ? 'textMuted' : 'text'}
          >
            {caption}
          </AppText>
        ))}
      </View>
      <ElevationProfile
        {...profileProps}
        showAxis
        height={76}
        elevationsM={elevationsM}
        lengthKm={lengthKm}
        accessibilityLabel={t('stage.profileLabel', {
          start: formatElevationAt(0),
          end: formatElevationAt(lengthKm),
        })}
      />
      <TrackLengthNote day={day} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
