import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../components/common/OptionList';
import { Screen } from '../../components/common/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';

const THEME_MODES = ['system', 'light', 'dark'] as const;

export function ThemeSettingsScreen(): ReactNode {
  const { t } = useTranslation('more');
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector((state) => state.settings.themeMode);
  return (
    <Screen title={t('theme.title')}>
      <OptionList
        label={t('theme.title')}
        options={THEME_MODES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={themeMode}
        onChange={(value) => dispatch(updateSettings({ themeMode: value }))}
      />
    </Screen>
  );
}
