import { RADIUS, SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `hero` is the teal leading card of a screen; its text uses the onHero colours. */
  variant?: 'surface' | 'hero';
  onPress?: () => void;
}

export function Card({ variant = 'surface', onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.base, styles[variant], style];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = defineStyles((colors) => ({
  base: { padding: SPACING.lg, overflow: 'hidden' },
  surface: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  hero: { backgroundColor: colors.hero, borderRadius: RADIUS.hero },
}));
