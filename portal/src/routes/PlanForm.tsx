import { joiResolver } from '@hookform/resolvers/joi';
import type { BedVillage } from '@vieiro/common/plan/bedVillages';
import { createDayPlan, listStopVillages } from '@vieiro/common/plan/dayPlan';
import {
  MAX_DAILY_KM,
  MAX_DAY_COUNT,
  MIN_DAILY_KM,
  planStops,
} from '@vieiro/common/plan/planStops';
import { toMadridTime } from '@vieiro/common/time/madrid';
import { isSameVillage, type WalkPath } from '@vieiro/common/walk/path';
import Joi from 'joi';
import { useState, type ChangeEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { SelectField, TextField } from '../components/Field';
import { Notice } from '../components/Notice';
import type { DraftProps } from './useRouteDraft';

const DEFAULT_DAILY_KM = 22;
const DATE_PATTERN = /^2\d{3}-\d\d-\d\d$/;
const TARGET_RANGES = {
  dailyKm: { min: MIN_DAILY_KM, max: MAX_DAILY_KM },
  dayCount: { min: 1, max: MAX_DAY_COUNT },
};

interface PlanFormValues {
  startIndex: number;
  endIndex: number;
  startDate: string;
  targetName: keyof typeof TARGET_RANGES;
  targetValue: number;
}

const PLAN_SCHEMA = Joi.object<PlanFormValues>({
  startIndex: Joi.number(),
  endIndex: Joi.number().greater(Joi.ref('startIndex')),
  startDate: Joi.string().pattern(DATE_PATTERN),
  targetName: Joi.string(),
  targetValue: Joi.when('targetName', {
    is: 'dailyKm',
    then: Joi.number().min(MIN_DAILY_KM).max(MAX_DAILY_KM),
    otherwise: Joi.number().integer().min(1).max(MAX_DAY_COUNT),
  }),
});

type PlanFormProps = DraftProps & { path: WalkPath; bedVillages: BedVillage[] };

export function PlanForm({ path, bedVillages, draft, updateDraft }: PlanFormProps): ReactNode {
  const { t } = useTranslation('routes');
  const [hasTooFewBeds, setHasTooFewBeds] = useState(false);
  const { plan, choice } = draft;
  const villages = listStopVillages(path);
  const [startIndex = -1, endIndex = -1] = [plan?.stops[0], plan?.stops.at(-1)].map((stop) =>
    villages.findIndex((village) => stop && isSameVillage(village, stop)),
  );
  const hasPlanEnds = startIndex >= 0 && endIndex > startIndex;
  const { register, handleSubmit, watch, formState } = useForm<PlanFormValues>({
    resolver: joiResolver(PLAN_SCHEMA),
    defaultValues: {
      startIndex: hasPlanEnds ? startIndex : 0,
      endIndex: hasPlanEnds ? endIndex : villages.length - 1,
      startDate: plan?.startDate ?? toMadridTime(Date.now()).date,
      targetName: 'dailyKm',
      targetValue: DEFAULT_DAILY_KM,
    },
  });
  const { errors } = formState;
  const targetName = watch('targetName');

  function createPlan({ startIndex, endIndex, startDate, targetValue }: PlanFormValues): void {
    const target = targetName === 'dailyKm' ? { dailyKm: targetValue } : { dayCount: targetValue };
    const [start, end] = [villages[startIndex]!, villages[endIndex]!];
    const stops = planStops({ path, bedVillages, start, end, startDate, target });
    setHasTooFewBeds(targetName === 'dayCount' && stops.length - 1 < targetValue);
    updateDraft({ plan: createDayPlan(choice, startDate, stops) });
  }

  /** A new date shifts the existing days, which keeps the stops that were edited. */
  function moveStartDate({ target: { value: startDate } }: ChangeEvent<HTMLInputElement>): void {
    if (plan && DATE_PATTERN.test(startDate)) updateDraft({ plan: { ...plan, startDate } });
  }

  const villageOptions = villages.map(({ name }, index) => (
    <option key={index} value={index}>
      {name}
    </option>
  ));
  return (
    <form className="stack" noValidate onSubmit={handleSubmit(createPlan)}>
      <div className="columns compact">
        <SelectField label={t('plan.start')} {...register('startIndex', { deps: 'endIndex' })}>
          {villageOptions}
        </SelectField>
        <SelectField
          label={t('plan.end')}
          error={errors.endIndex && t('plan.endRule')}
          {...register('endIndex')}
        >
          {villageOptions}
        </SelectField>
        <SelectField label={t('plan.by')} {...register('targetName', { deps: 'targetValue' })}>
          <option value="dailyKm">{t('plan.byDistance')}</option>
          <option value="dayCount">{t('plan.byDays')}</option>
        </SelectField>
        <TextField
          label={t(`plan.${targetName}`)}
          type="number"
          {...TARGET_RANGES[targetName]}
          error={errors.targetValue && t('plan.rangeRule', TARGET_RANGES[targetName])}
          {...register('targetValue')}
        />
        <TextField
          label={t('plan.startDate')}
          type="date"
          error={errors.startDate && t('plan.dateRule')}
          {...register('startDate', { onChange: moveStartDate })}
        />
      </div>
      <Button type="submit" variant={plan ? 'secondary' : 'primary'}>
        {t(plan ? 'plan.replace' : 'plan.show')}
      </Button>
      {hasTooFewBeds && <Notice tone="warning">{t('plan.tooFewBeds')}</Notice>}
    </form>
  );
}
