import { adaptColor, SPACING } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface PlaceRowProps {
  Icon: LucideIcon;
  /** A light-scheme colour. */
  color: string;
  title: string;
  detail?: string;
  trailingText?: string;
  /** A second control at the end of the row. */
  accessory?: ReactNode;
  hasDivider?: boolean;
  onPress?: () => void;
}

/** The row of every list of places. `children` follow the detail line. */
export function PlaceRow({
  Icon,
  color,
  title,
  detail,
  trailingText,
  accessory,
  hasDivider = true,
  onPress,
  children,
}: PropsWithChildren<PlaceRowProps>): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const isStacked = useHasLargeText();
  const trailing = trailingText ? (
    <AppText variant="secondaryStrong" style={styles.trailing}>
      {trailingText}
    </AppText>
  ) : null;
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable onPress={onPress} style={styles.button}>
        {!isStacked && <IconTile Icon={Icon} color={adaptColor(color, scheme)} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail ? (
            <AppText variant="secondary" color="textMuted">
              {detail}
            </AppText>
          ) : null}
          {children}
          {isStacked && trailing}
        </View>
        {!isStacked && trailing}
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  button: {
    flex: 1,
    minHeight: 64,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  trailing: { flexShrink: 0 },
}));
