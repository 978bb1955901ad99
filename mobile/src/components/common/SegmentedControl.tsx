import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { defineStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasLargeText && styles.wideSegment,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.surfaceVariant,
  },
  // At most three a line, so that five options wrap evenly.
  wideSegment: { minWidth: '26%' },
  selected: { backgroundColor: colors.surface },
}));
