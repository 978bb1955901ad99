import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('tabs.weather')} />;
}
