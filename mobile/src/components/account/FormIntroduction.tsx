import { SPACING } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

interface FormIntroductionProps {
  Icon: LucideIcon;
  title: string;
  text: string;
  isDanger?: boolean;
}

export function FormIntroduction({
  Icon,
  title,
  text,
  isDanger = false,
}: FormIntroductionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.introduction}>
      <IconTile Icon={Icon} color={isDanger ? colors.danger : colors.accent} size={60} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
  title: { marginTop: SPACING.xs },
  text: { maxWidth: '100%' },
});
