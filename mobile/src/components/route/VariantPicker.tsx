import type { Route } from '@vieiro/common/api/types';
import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { Chip, ChipRow } from '../common/Chip';

interface VariantPickerProps {
  route: Route;
  /** Null is the main line. */
  variantId: string | null;
  onChange: (variantId: string | null) => void;
}

export function VariantPicker({ route, variantId, onChange }: VariantPickerProps): ReactNode {
  const { t } = useTranslation('guide');
  const localizeText = useLocalizeText();
  if (route.variants.length === 0) return null;
  const options = [
    { id: null, label: t('route.mainLine') },
    ...route.variants.map(({ id, name }) => ({ id, label: localizeText(name) })),
  ];
  return (
    <View role="radiogroup" aria-label={t('route.variant')} style={styles.fullWidth}>
      <ChipRow>
        {options.map(({ id, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={id === variantId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACING.lg } });
