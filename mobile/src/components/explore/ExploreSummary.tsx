import { MINUTE_MS } from '@vieiro/common/time/madrid';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@vieiro/common/tokens';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import type { NearMe } from '../../hooks/explore/useNearMe';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { LocationNotice } from '../common/LocationNotice';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

const OLD_FIX_AGE_MIN = 10;

/** The count, the "near me" switch, and why distances are missing or old. */
export function ExploreSummary({
  countText,
  nearMe,
}: {
  countText: string;
  nearMe: NearMe;
}): ReactNode {
  const { t } = useTranslation('explore');
  const { colors } = useTheme();
  const { formatDuration } = useFormat();
  const timeMs = useCurrentTime();
  const { isAvailable, isSelected, position, toggleSelection } = nearMe;
  const fixAgeMin = position.fix ? (timeMs - position.fix.timestampMs) / MINUTE_MS : 0;
  return (
    <View>
      <View style={styles.row}>
        <AppText
          testID="result-count"
          aria-live="polite"
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={1.5}
        >
          {countText}
        </AppText>
        {isAvailable && (
          <Touchable
            role="switch"
            aria-checked={isSelected}
            onPress={toggleSelection}
            style={styles.switch}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.accentSoft }]}>
              <Navigation
                size={15}
                color={colors.accent}
                fill={isSelected ? colors.accent : 'none'}
              />
              <AppText variant="secondaryStrong" color="accent" maxFontSizeMultiplier={1.5}>
                {t('nearMe')}
              </AppText>
            </View>
          </Touchable>
        )}
      </View>
      {isSelected && <LocationNotice position={position} />}
      {isSelected && fixAgeMin >= OLD_FIX_AGE_MIN && (
        <Notice text={t('oldPosition', { age: formatDuration(fixAgeMin) })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  switch: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
  },
});
