import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeatherFormat } from '../../hooks/weather/useWeatherFormat';
import type { WeatherWarning } from '../../utils/weather/forecast';
import { Notice, type Action } from '../common/Notice';

interface WarningNoticeProps {
  warning: WeatherWarning;
  town?: string;
  action?: Action;
}

export function WarningNotice({ warning, town, action }: WarningNoticeProps): ReactNode {
  const { t } = useTranslation('weather');
  const period = useWeatherFormat().formatWarningPeriod(warning);
  const kind = t([`warning.kind.${warning.kind}`, 'warning.kind.other']);
  return (
    <Notice
      Icon={TriangleAlert}
      tone={warning.level === 'yellow' ? 'warning' : 'danger'}
      title={t(`warning.level.${warning.level}`, { kind })}
      text={town ? `${town} · ${period}` : period}
      action={action}
    />
  );
}
