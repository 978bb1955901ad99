import { SPACING } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_FONT_SCALE = 1.8;

interface ListRowProps extends TouchableProps {
  title: string;
  detail?: string;
  Icon?: LucideIcon;
  isDanger?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  Icon,
  isDanger = false,
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  // Large text needs the icon's width, and a cap, to keep a long word on one line.
  const hasLargeText = useHasLargeText();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {Icon && !hasLargeText && (
        <IconTile Icon={Icon} size={36} color={isDanger ? colors.danger : colors.accent} />
      )}
      <View style={styles.texts}>
        <AppText color={isDanger ? 'danger' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? <ChevronRight size={20} color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
