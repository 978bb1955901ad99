import { RADIUS } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
