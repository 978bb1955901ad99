import { StyleSheet, Text, View } from 'react-native';

import type { MapPin } from '../../native/mapProps';
import { FLOATING_SHADOW, useTheme } from '../../styles/theme';
import { getSymbolRadius, PIN_RADIUS_PX, type MapSymbol } from '../../utils/map/clusters';

function getDiscStyle(radius: number) {
  return { width: 2 * radius, height: 2 * radius, borderRadius: radius };
}

interface PinDiscProps {
  pin: MapPin;
  radius: number;
  isSelected?: boolean;
}

function PinDisc({ pin: { Icon, color }, radius, isSelected }: PinDiscProps) {
  const { colors } = useTheme();
  const tint = { backgroundColor: color, borderColor: colors.onHero };
  return (
    <View style={[styles.disc, getDiscStyle(radius), tint, isSelected && styles.selected]}>
      <Icon size={radius + 1} color={colors.onHero} strokeWidth={2.2} />
    </View>
  );
}

interface SymbolBadgeProps {
  symbol: MapSymbol;
  isSelected: boolean;
}

/** The disc of a pin or a cluster, on both maps. Google Maps clips whatever overflows it. */
export function SymbolBadge({ symbol, isSelected }: SymbolBadgeProps) {
  const { colors } = useTheme();
  const radius = getSymbolRadius(symbol, isSelected);
  if (symbol.kind === 'pin') {
    return <PinDisc pin={symbol.pin} radius={radius} isSelected={isSelected} />;
  }

  const { leadingPin, pinCount } = symbol;
  const tint = { backgroundColor: colors.surface, borderColor: colors.accent };
  const count = (
    <Text
      allowFontScaling={false}
      style={[styles.count, leadingPin && styles.cornerCount, { color: colors.text }]}
    >
      {leadingPin ? `+${pinCount - 1}` : pinCount}
    </Text>
  );
  if (!leadingPin) return <View style={[styles.disc, getDiscStyle(radius), tint]}>{count}</View>;
  return (
    <View style={[styles.frame, { width: 2 * radius, height: 2 * radius }]}>
      <PinDisc pin={leadingPin} radius={PIN_RADIUS_PX} />
      <View style={[styles.corner, tint]}>{count}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  selected: { borderWidth: 3, boxShadow: FLOATING_SHADOW },
  frame: { alignItems: 'center', justifyContent: 'center' },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 15,
    paddingHorizontal: 2,
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1,
  },
  count: { fontSize: 12, fontWeight: '700' },
  cornerCount: { fontSize: 10, lineHeight: 13 },
});
