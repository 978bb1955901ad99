import { countBedsInSeason, type BedVillage } from '@vieiro/common/plan/bedVillages';
import {
  addStop,
  createDayPlan,
  listVillagesBetween,
  MAX_REST_DAY_COUNT,
  moveStop,
  removeStop,
  setRestDays,
  type DayPlan,
  type PathStop,
} from '@vieiro/common/plan/dayPlan';
import type { PersonalWalk } from '@vieiro/common/plan/personalRoute';
import type { PathVillage } from '@vieiro/common/walk/path';
import clsx from 'clsx';
import { Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { Dialog, DialogActions } from '../components/Dialog';
import { SelectField } from '../components/Field';
import { useFormat } from '../hooks/useFormat';
import styles from './routes.module.css';
import { useStageName } from './StagePicker';

interface PlanDaysProps {
  plan: DayPlan;
  walk: PersonalWalk;
  /** Undefined while the lodgings load. */
  bedVillages: BedVillage[] | undefined;
  onChange: (plan: DayPlan) => void;
}

function DayDialog({
  plan,
  walk: { path, stops, days },
  bedVillages,
  onChange,
  dayIndex,
  onClose,
}: PlanDaysProps & { dayIndex: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation('routes');
  const { formatDistance } = useFormat();
  const formatName = useStageName();
  const day = days[dayIndex]!;
  const endIndex = dayIndex + 1;
  const [start, end] = [stops[dayIndex]!, stops[endIndex]!];
  const endVillages = listVillagesBetween(path, start, stops[endIndex + 1]);
  const splitVillages = listVillagesBetween(path, start, end);
  const isLastDay = endIndex === days.length;
  const applyStops = (changedStops: PathStop[]) =>
    onChange(createDayPlan(plan, plan.startDate, changedStops));

  function renderOption({ name, km }: PathVillage, index: number): ReactNode {
    const count = bedVillages ? countBedsInSeason(bedVillages, km, day.date!) : 0;
    const parts = [name, formatDistance(km - start.km), count > 0 && t('plan.bedCount', { count })];
    return (
      <option key={index} value={index}>
        {parts.filter(Boolean).join(' · ')}
      </option>
    );
  }

  return (
    <Dialog title={formatName(day)} onClose={onClose}>
      <SelectField
        label={t('plan.dayEnd')}
        value={endVillages.findIndex(({ km }) => km >= end.km)}
        onChange={({ target }) =>
          applyStops(moveStop(stops, endIndex, endVillages[Number(target.value)]!))
        }
      >
        {endVillages.map(renderOption)}
      </SelectField>
      {splitVillages.length > 0 && (
        <SelectField
          label={t('plan.split')}
          value=""
          onChange={({ target }) =>
            applyStops(addStop(stops, splitVillages[Number(target.value)]!))
          }
        >
          <option value="" disabled>
            –
          </option>
          {splitVillages.map(renderOption)}
        </SelectField>
      )}
      {!isLastDay && (
        <SelectField
          label={t('plan.restDays', { name: end.name })}
          value={end.restDayCount}
          onChange={({ target }) => applyStops(setRestDays(stops, endIndex, Number(target.value)))}
        >
          {Array.from({ length: MAX_REST_DAY_COUNT + 1 }, (_, count) => (
            <option key={count}>{count}</option>
          ))}
        </SelectField>
      )}
      <DialogActions>
        {!isLastDay && (
          <Button variant="quiet" onClick={() => applyStops(removeStop(stops, endIndex))}>
            {t('plan.join')}
          </Button>
        )}
        <Button onClick={onClose}>{t('plan.done')}</Button>
      </DialogActions>
    </Dialog>
  );
}

export function PlanDays(props: PlanDaysProps): ReactNode {
  const { walk, bedVillages } = props;
  const { t } = useTranslation('routes');
  const { formatDistance, formatDateWithWeekday } = useFormat();
  const formatName = useStageName();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <Card title={t('plan.days')}>
      <ol className={styles.list}>
        {walk.days.map((day, index) => {
          const count = bedVillages && countBedsInSeason(bedVillages, day.endKm, day.date!);
          const { restDayCount } = walk.stops[index + 1]!;
          return (
            <li key={index} className={styles.day}>
              <span className={styles.number}>{index + 1}</span>
              <div className={styles.grow}>
                <strong>{formatName(day)}</strong>
                <p className="muted small">
                  {formatDateWithWeekday(day.date!)} · {formatDistance(day.km)}
                </p>
                {count !== undefined && (
                  <p className={clsx('small', count > 0 ? 'muted' : styles.warning)}>
                    {count > 0 ? t('plan.bedCount', { count }) : t('plan.noBed')}
                  </p>
                )}
                {restDayCount > 0 && (
                  <p className="small">{t('plan.thenRest', { count: restDayCount })}</p>
                )}
              </div>
              <IconButton
                icon={Pencil}
                label={t('plan.editDay', { number: index + 1 })}
                onClick={() => setEditedIndex(index)}
              />
            </li>
          );
        })}
      </ol>
      {editedIndex !== null && (
        <DayDialog {...props} dayIndex={editedIndex} onClose={() => setEditedIndex(null)} />
      )}
    </Card>
  );
}
