import { useNavigation } from '@react-navigation/native';
import { MIN_TOUCH_SIZE, RADIUS } from '@vieiro/common/tokens';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export function SosButton({ style }: Pick<TouchableProps, 'style'>): ReactNode {
  const { t } = useTranslation('emergency');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('sosLabel')}
      onPress={() => navigation.navigate('Emergency')}
      style={[styles.button, style]}
    >
      <Phone size={16} color={colors.danger} />
      <AppText variant="secondaryStrong" color="danger" maxFontSizeMultiplier={1.2}>
        SOS
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
}));
