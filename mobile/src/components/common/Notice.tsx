import { RADIUS, SPACING, type ColorName } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useTheme } from '../../styles/theme';
import { AppText, SUPPORTING_MAX_FONT_SCALE } from './AppText';
import { Button } from './Button';

const TONES = {
  info: { Icon: Info, background: 'surfaceVariant', foreground: 'text' },
  success: { Icon: CircleCheck, background: 'accentSoft', foreground: 'accent' },
  warning: { Icon: TriangleAlert, background: 'warningSoft', foreground: 'warning' },
  danger: { Icon: CircleAlert, background: 'dangerSoft', foreground: 'danger' },
} satisfies Record<string, { Icon: LucideIcon; background: ColorName; foreground: ColorName }>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  text: string;
  title?: string;
  tone?: keyof typeof TONES;
  Icon?: LucideIcon;
  action?: Action;
}

export function Notice({ text, title, tone = 'info', Icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { background, foreground } = TONES[tone];
  const NoticeIcon = Icon ?? TONES[tone].Icon;
  // An error sits in a form's fixed footer, where it must leave room for the fields.
  const maxFontScale = tone === 'danger' ? SUPPORTING_MAX_FONT_SCALE : 2;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {!hasLargeText && <NoticeIcon size={19} color={colors[foreground]} />}
      <View style={styles.texts}>
        {title && <AppText variant="secondaryStrong">{title}</AppText>}
        <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale}>
          {text}
        </AppText>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADIUS.card },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm, marginTop: -SPACING.xs },
});
