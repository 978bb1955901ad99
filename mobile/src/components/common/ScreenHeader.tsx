import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@vieiro/common/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SosButton } from './SosButton';

export interface ScreenHeaderProps {
  title: string;
  /** `tab` is a tab's first screen, `pushed` has a back button and `modal` a close button. */
  kind?: 'tab' | 'pushed' | 'modal';
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  kind = 'pushed',
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {kind !== 'tab' && (
        <IconButton
          Icon={kind === 'modal' ? X : ChevronLeft}
          label={t(kind === 'modal' ? 'actions.close' : 'actions.back')}
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      )}
      <AppText
        role={title ? 'heading' : undefined}
        variant={kind === 'tab' ? 'display' : 'heading'}
        // A one-word title has to fit between the buttons on a 320 pt screen.
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
      {kind !== 'modal' && <SosButton />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  title: { flex: 1 },
});
