import { checkCompostela, COMPOSTELA_MIN_KM } from '@vieiro/common/plan/compostela';
import type { WalkDay } from '@vieiro/common/walk/days';
import Award from 'lucide-react-native/icons/award';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { Notice } from '../common/Notice';

/** The rule is stated in kilometres, so its figures are never converted to miles. */
export function CompostelaNotice({ days }: { days: WalkDay[] }): ReactNode {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormat();
  const { outcome, footKm } = useMemo(() => checkCompostela(days), [days]);
  const values = { footKm: formatNumber(footKm, 1), minKm: formatNumber(COMPOSTELA_MIN_KM) };
  return (
    <Notice
      tone={outcome === 'reached' ? 'success' : 'info'}
      Icon={Award}
      title={t(`compostela.${outcome}`, values)}
      text={`${t(`compostela.${outcome}Text`, values)} ${t('compostela.authority')}`}
    />
  );
}
