import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { defineStyles, FLOATING_SHADOW, useTheme } from '../../styles/theme';
import { AppText, SUPPORTING_MAX_FONT_SCALE } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  link: 'accent',
  floating: 'onAccent',
} satisfies Record<string, ColorName>;

const PILL_TEXT_PROPS = { variant: 'button', isCentered: true } as const;
const LINK_TEXT_PROPS = {
  variant: 'secondaryStrong',
  maxFontSizeMultiplier: SUPPORTING_MAX_FONT_SCALE,
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  Icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  Icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useTheme().colors[labelColor];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.base, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={iconColor} />}
      {!isBusy && Icon && <Icon size={18} color={iconColor} />}
      <AppText {...(variant === 'link' ? LINK_TEXT_PROPS : PILL_TEXT_PROPS)} color={labelColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  base: {
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  danger: { borderWidth: 1, borderColor: colors.danger },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0, gap: 6 },
  floating: {
    position: 'absolute',
    bottom: SPACING.lg,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
