import { RADIUS, SPACING } from '@vieiro/common/tokens';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const GENERAL_EMERGENCY_PHONE = '112';

/** Depends on no stored data, so that it works in every state of the app. */
export function EmergencyCallButton({ onCall }: { onCall: (phone: string) => void }): ReactNode {
  const { t } = useTranslation('emergency');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onCall(GENERAL_EMERGENCY_PHONE)} style={styles.button}>
      <PhoneCall size={42} color={colors.onHero} />
      <View style={styles.texts}>
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1} style={styles.title}>
          {t('call.title', { phone: GENERAL_EMERGENCY_PHONE })}
        </AppText>
        <AppText variant="secondary" color="onHero" maxFontSizeMultiplier={1.5}>
          {t('call.detail')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    minHeight: 106,
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.emergency,
  },
  texts: { flex: 1 },
  title: { fontSize: 36, lineHeight: 46 },
}));
