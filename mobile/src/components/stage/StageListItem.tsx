import type { Stage } from '@vieiro/common/api/types';
import { adaptColor, RADIUS, SPACING } from '@vieiro/common/tokens';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useFormatFromTo } from '../../hooks/useFormatFromTo';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ElevationProfile } from './ElevationProfile';

interface StageListItemProps {
  stage: Stage;
  stageNumber: number;
  /** The route's colour in the light scheme. */
  color: string;
  onPress: () => void;
}

export function StageListItem({
  stage,
  stageNumber,
  color,
  onPress,
}: StageListItemProps): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance, formatElevation } = useFormat();
  const formatFromTo = useFormatFromTo();
  const styles = useStyles();
  const lineColor = adaptColor(color, useTheme().scheme);
  const isBoat = stage.mode === 'boat';
  const facts = [
    formatDistance(stage.km),
    isBoat && t('byBoat'),
    !isBoat && stage.ascentM != null && `↑\u00a0${formatElevation(stage.ascentM)}`,
    stage.difficulty && t(`difficulty.${stage.difficulty}`),
  ];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.number, { backgroundColor: lineColor }]}>
        <AppText variant="secondaryStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
          {stageNumber}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{formatFromTo(stage)}</AppText>
        <AppText variant="secondary" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View aria-hidden style={styles.sparkline}>
        {isBoat ? (
          <Sailboat size={24} color={lineColor} style={styles.boat} />
        ) : (
          <ElevationProfile
            elevationsM={stage.elevationsM}
            lengthKm={stage.trackKm}
            color={lineColor}
            height={28}
            showAxis={false}
            accessibilityLabel={formatFromTo(stage)}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: 60,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  number: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  sparkline: { width: 60 },
  boat: { alignSelf: 'center' },
}));
