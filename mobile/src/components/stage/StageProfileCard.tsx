import type { Stage } from '@vieiro/common/api/types';
import { adaptColor, SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ElevationProfile } from './ElevationProfile';

export function StageProfileCard({ stage, color }: { stage: Stage; color: string }): ReactNode {
  const { t } = useTranslation('guide');
  const { formatElevation } = useFormat();
  const { scheme } = useTheme();
  const { elevationsM, maxElevationM } = stage;
  if (stage.mode === 'boat' || elevationsM.length === 0) return null;
  return (
    <Card style={styles.card}>
      {maxElevationM != null && (
        <AppText variant="secondary" color="textMuted">
          {t('stage.highestPoint', { elevation: formatElevation(maxElevationM) })}
        </AppText>
      )}
      <ElevationProfile
        showAxis
        elevationsM={elevationsM}
        lengthKm={stage.trackKm}
        color={adaptColor(color, scheme)}
        accessibilityLabel={t('stage.profileLabel', {
          start: formatElevation(elevationsM[0] ?? 0),
          end: formatElevation(elevationsM[elevationsM.length - 1] ?? 0),
        })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, padding: SPACING.md } });
