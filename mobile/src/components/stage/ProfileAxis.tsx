import { listAxisTicks } from '@vieiro/common/geo/elevationProfile';
import { SPACING } from '@vieiro/common/tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../hooks/format/useFormat';
import { AppText } from '../common/AppText';

const MAX_FONT_SCALE = 1.5;
const TICK_LABEL_WIDTH = 44;
const END_LABEL_CLEARANCE = 68;

interface ProfileAxisProps {
  lengthKm: number;
  width: number;
}

/** Distance labels at round values in the user's unit, ending with the total. */
export function ProfileAxis({ lengthKm, width }: ProfileAxisProps) {
  const { convertKm, formatNumber, formatDistance } = useFormat();
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const length = convertKm(lengthKm);
  const labelWidth = TICK_LABEL_WIDTH * fontScale;
  const toLength = (pixels: number) => (pixels / width) * length;
  const ticks =
    width > 0
      ? listAxisTicks(length, toLength(labelWidth), toLength(END_LABEL_CLEARANCE * fontScale))
      : [];
  const textProps = {
    variant: 'caption',
    color: 'textMuted',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={styles.axis}>
      <AppText {...textProps}>{formatNumber(0)}</AppText>
      {ticks.slice(1).map((tick) => (
        <AppText
          {...textProps}
          key={tick}
          isCentered
          style={[
            styles.tick,
            { left: (tick / length) * width - labelWidth / 2, width: labelWidth },
          ]}
        >
          {formatNumber(tick, Number.isInteger(tick) ? 0 : 1)}
        </AppText>
      ))}
      <AppText {...textProps}>{formatDistance(lengthKm, length < 10 ? 1 : 0)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
  tick: { position: 'absolute' },
});
