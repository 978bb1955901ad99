import { StyleSheet, Text, View } from 'react-native';

import { FLOATING_SHADOW, useTheme } from '../../styles/theme';
import { getSymbolRadius, type MapSymbol } from '../../utils/map/clusters';

interface SymbolBadgeProps {
  symbol: MapSymbol;
  isSelected: boolean;
}

/** The disc of a pin or a cluster, on both maps. */
export function SymbolBadge({ symbol, isSelected }: SymbolBadgeProps) {
  const { colors } = useTheme();
  const radius = getSymbolRadius(symbol, isSelected);
  const disc = { width: 2 * radius, height: 2 * radius, borderRadius: radius };

  if (symbol.kind === 'cluster') {
    const tint = { backgroundColor: colors.surface, borderColor: colors.accent };
    return (
      <View style={[styles.disc, disc, tint]}>
        <Text allowFontScaling={false} style={[styles.count, { color: colors.text }]}>
          {symbol.pinCount}
        </Text>
      </View>
    );
  }
  const { Icon, color } = symbol.pin;
  const tint = { backgroundColor: color, borderColor: colors.onHero };
  return (
    <View style={[styles.disc, disc, tint, isSelected && styles.selected]}>
      <Icon size={radius + 1} color={colors.onHero} strokeWidth={2.2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  selected: { borderWidth: 3, boxShadow: FLOATING_SHADOW },
  count: { fontSize: 12, fontWeight: '700' },
});
