import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../components/common/OptionList';
import { Screen } from '../../components/common/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';

const DISTANCE_UNITS = ['km', 'mi'] as const;

export function UnitSettingsScreen(): ReactNode {
  const { t } = useTranslation('more');
  const dispatch = useAppDispatch();
  const distanceUnit = useAppSelector((state) => state.settings.distanceUnit);
  return (
    <Screen title={t('unit.title')}>
      <OptionList
        label={t('unit.title')}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
        value={distanceUnit}
        onChange={(value) => dispatch(updateSettings({ distanceUnit: value }))}
      />
    </Screen>
  );
}
