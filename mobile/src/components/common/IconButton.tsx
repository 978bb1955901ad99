import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { defineStyles, FLOATING_SHADOW, useTheme } from '../../styles/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  Icon: LucideIcon;
  label: string;
  /** `floating` lies over a map or a photo. */
  variant?: 'plain' | 'outlined' | 'floating';
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  Icon,
  label,
  variant = 'plain',
  color = 'text',
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.base, styles[variant], style]}>
      <Icon size={22} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.border },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  },
}));
