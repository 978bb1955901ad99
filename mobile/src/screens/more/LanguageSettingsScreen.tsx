import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageOptions } from '../../components/common/LanguageOptions';
import { Screen } from '../../components/common/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';

export function LanguageSettingsScreen(): ReactNode {
  const { t } = useTranslation('more');
  const dispatch = useAppDispatch();
  return (
    <Screen title={t('language')}>
      <LanguageOptions onChange={(lang) => dispatch(updateSettings({ lang }))} />
    </Screen>
  );
}
