import { SPACING } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, SUPPORTING_MAX_FONT_SCALE } from './AppText';
import { Button } from './Button';
import type { Action } from './Notice';
import { WaymarkDrawing } from './WaymarkDrawing';

/** Per unit of font scale. In a lower window the drawing would push the message out of view. */
const MIN_DRAWING_WINDOW_HEIGHT = 500;

interface EmptyStateProps {
  Icon: LucideIcon;
  title: string;
  text?: string;
  action?: Action & { Icon?: LucideIcon };
}

export function EmptyState({ Icon, title, text, action }: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForDrawing = height / fontScale >= MIN_DRAWING_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      {hasRoomForDrawing && <WaymarkDrawing Icon={Icon} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {text && (
          <AppText color="textMuted" isCentered maxFontSizeMultiplier={SUPPORTING_MAX_FONT_SCALE}>
            {text}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.xl,
  },
  texts: { gap: SPACING.sm, width: '100%', maxWidth: 340 },
  action: { minWidth: 160 },
});
