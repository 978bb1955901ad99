import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  Icon?: LucideIcon;
  /** The icon's colour while the chip is not selected. */
  iconColor?: string;
  /** Omitted for a chip whose role is button. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
}

export function Chip({
  label,
  Icon,
  iconColor,
  isSelected,
  role = 'checkbox',
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {Icon && <Icon size={17} color={isSelected ? colors.onAccent : (iconColor ?? colors.text)} />}
      <AppText
        variant={isSelected ? 'secondaryStrong' : 'secondary'}
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A horizontally scrolling row that spans the screen, with its own gutter. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
}));
