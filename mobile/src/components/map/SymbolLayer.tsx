import { MIN_TOUCH_SIZE } from '@vieiro/common/tokens';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ClusterSymbol } from '../../utils/map/clusters';
import type { PlacedSymbol } from '../../utils/map/scene';
import { SymbolBadge } from './SymbolBadge';
import { useSymbolLabel } from './useSymbolLabel';

interface SymbolLayerProps {
  symbols: PlacedSymbol[];
  onPressPin?: (pinId: string) => void;
  onPressCluster?: (cluster: ClusterSymbol) => void;
}

/** Pins and clusters. One without a handler is a picture, and touches pass through it. */
export const SymbolLayer = memo(function SymbolLayer(props: SymbolLayerProps) {
  const { symbols, onPressPin, onPressCluster } = props;
  const getSymbolLabel = useSymbolLabel();

  return symbols.map(({ symbol, point, isSelected, isOnScreen }) => {
    const origin = { left: point.x - MIN_TOUCH_SIZE / 2, top: point.y - MIN_TOUCH_SIZE / 2 };
    const badge = <SymbolBadge symbol={symbol} isSelected={isSelected} />;
    const handlePress =
      symbol.kind === 'pin'
        ? onPressPin && (() => onPressPin(symbol.pin.id))
        : onPressCluster && (() => onPressCluster(symbol));
    if (!handlePress) {
      return (
        <View key={symbol.key} aria-hidden style={[styles.target, styles.picture, origin]}>
          {badge}
        </View>
      );
    }
    return (
      <Pressable
        key={symbol.key}
        role="button"
        aria-label={getSymbolLabel(symbol)}
        aria-hidden={!isOnScreen}
        tabIndex={isOnScreen ? 0 : -1}
        aria-expanded={symbol.kind === 'pin' ? isSelected : undefined}
        onPress={handlePress}
        style={({ pressed }) => [styles.target, origin, pressed && styles.pressed]}
      >
        {badge}
      </Pressable>
    );
  });
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: { pointerEvents: 'none' },
  pressed: { transform: [{ scale: 1.15 }] },
});
