import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { defineStyles } from '../../styles/theme';
import { AppText, SUPPORTING_MAX_FONT_SCALE } from './AppText';

export interface Figure {
  value: string;
  label: string;
}

const CELL_PADDING = 10;

/** Key figures side by side. They wrap when the text is large. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const isGrid = useHasLargeText() && figures.length === 4;
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {figures.map(({ value, label }) => (
          <View key={label} accessible style={[styles.cell, isGrid && styles.gridCell]}>
            <AppText variant="figure">{value}</AppText>
            <AppText
              variant="secondary"
              color="textMuted"
              maxFontSizeMultiplier={SUPPORTING_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  clip: { overflow: 'hidden' },
  // The negative margin moves the divider of each line's first cell out of view.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginLeft: -CELL_PADDING - 1,
  },
  gridCell: { minWidth: '50%' },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: CELL_PADDING,
    paddingRight: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
