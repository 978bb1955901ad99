import { RADIUS } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface IconTileProps {
  Icon: LucideIcon;
  /** #RRGGBB; the background is a tint of it. */
  color: string;
  size?: number;
}

export function IconTile({ Icon, color, size = 44 }: IconTileProps): ReactNode {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: `${color}24` }]}>
      <Icon size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
