import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { LanguageOptions } from '../../components/common/LanguageOptions';
import { Screen } from '../../components/common/Screen';
import { useLanguage } from '../../hooks/format/useLanguage';
import { useAppDispatch } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';

export function LanguagePickerScreen(): ReactNode {
  const { t, i18n } = useTranslation(['content', 'common']);
  const dispatch = useAppDispatch();
  const lang = useLanguage();
  return (
    <Screen
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={() => dispatch(updateSettings({ lang }))}
        />
      }
    >
      <View style={styles.intro}>
        <BrandMark />
        <AppText role="heading" variant="title" isCentered>
          {t('language.title')}
        </AppText>
      </View>
      <LanguageOptions onChange={(language) => void i18n.changeLanguage(language)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xxl, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
