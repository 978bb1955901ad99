import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectPaceKmh, setPace } from '../../store/walkSlice';
import { Stepper } from '../common/Stepper';

const MIN_PACE_KMH = 2;
const MAX_PACE_KMH = 7;
const PACE_STEP_KMH = 0.5;

export function PaceStepper(): ReactNode {
  const { t } = useTranslation('walk');
  const { formatDistance } = useFormat();
  const dispatch = useAppDispatch();
  const paceKmh = useAppSelector(selectPaceKmh);
  return (
    <Stepper
      label={t('pace')}
      value={paceKmh}
      valueText={`${formatDistance(paceKmh)}/h`}
      min={MIN_PACE_KMH}
      max={MAX_PACE_KMH}
      step={PACE_STEP_KMH}
      onChange={(value) => dispatch(setPace(value))}
    />
  );
}
