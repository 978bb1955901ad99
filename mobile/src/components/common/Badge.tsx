import { RADIUS, SPACING, type ColorName } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText, SUPPORTING_MAX_FONT_SCALE } from './AppText';

interface BadgeProps {
  label: string;
  Icon?: LucideIcon;
  background?: ColorName;
  color?: ColorName;
}

export function Badge({
  label,
  Icon,
  background = 'surfaceVariant',
  color = 'text',
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={14} color={colors[color]} />}
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={SUPPORTING_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  label: { fontWeight: '600' },
});
