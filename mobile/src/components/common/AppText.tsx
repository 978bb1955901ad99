import type { ColorName } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TITLE_FONT, useTheme } from '../../styles/theme';

const variantStyles = StyleSheet.create({
  display: { fontFamily: TITLE_FONT, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: TITLE_FONT, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: TITLE_FONT, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: TITLE_FONT, fontSize: 15, lineHeight: 21 },
  figure: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof variantStyles;

/** For text beside a title or a figure, which it would otherwise outgrow. */
export const SUPPORTING_MAX_FONT_SCALE = 1.6;

/** Text that is already large grows less, so that a long word still fits a narrow screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.35,
  heading: 1.5,
  button: 1.5,
  figure: 1.6,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        variantStyles[variant],
        styles.shrinkable,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
