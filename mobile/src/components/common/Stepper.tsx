import { SPACING } from '@vieiro/common/tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** A labelled number with buttons that lower and raise it. */
export function Stepper(props: StepperProps): ReactNode {
  const { label, value, valueText, min, max, step = 1, onChange } = props;
  const { t } = useTranslation('walk');
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.stepper, !isStacked && styles.row]}>
      <View style={!isStacked && styles.fill}>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        <AppText aria-live="polite" variant="bodyStrong">
          {valueText}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          variant="outlined"
          Icon={Minus}
          label={t('stepper.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <IconButton
          variant="outlined"
          Icon={Plus}
          label={t('stepper.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: SPACING.sm, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
