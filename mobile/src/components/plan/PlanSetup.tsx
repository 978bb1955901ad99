import type { BedVillage } from '@vieiro/common/plan/bedVillages';
import { buildPlanDays, listStopVillages, type PathStop } from '@vieiro/common/plan/dayPlan';
import {
  MAX_DAILY_KM,
  MAX_DAY_COUNT,
  MIN_DAILY_KM,
  planStops,
} from '@vieiro/common/plan/planStops';
import type { PlanTarget } from '@vieiro/common/plan/planStops';
import { measureEffort } from '@vieiro/common/walk/effort';
import { findNearestVillage, KM_TOLERANCE, type WalkPath } from '@vieiro/common/walk/path';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import type { PlanDraft } from '../../hooks/plan/usePlanDraft';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stepper } from '../common/Stepper';
import { RouteFigures } from '../route/RouteFigures';
import { CompostelaNotice } from './CompostelaNotice';
import { StartDateRow } from './StartDateRow';
import { VillageRow } from './VillageRow';

const DEFAULT_DAILY_KM = 20;

function TargetStepper(props: {
  target: PlanTarget;
  onChange: (target: PlanTarget) => void;
}): ReactNode {
  const { target, onChange } = props;
  const { t } = useTranslation('plan');
  const { formatDistance, convertKm } = useFormat();
  return 'dailyKm' in target ? (
    <Stepper
      label={t('dailyDistance')}
      value={target.dailyKm}
      valueText={formatDistance(target.dailyKm, 0)}
      min={MIN_DAILY_KM}
      max={MAX_DAILY_KM}
      step={1 / convertKm(1)}
      onChange={(dailyKm) => onChange({ dailyKm })}
    />
  ) : (
    <Stepper
      label={t('numberOfDays')}
      value={target.dayCount}
      valueText={t('dayCount', { count: target.dayCount })}
      min={1}
      max={MAX_DAY_COUNT}
      onChange={(dayCount) => onChange({ dayCount })}
    />
  );
}

interface PlanSetupProps {
  path: WalkPath;
  bedVillages: BedVillage[];
  draft: PlanDraft;
  onSubmit: (stops: PathStop[]) => void;
  /** Returns to the draft's days, if it has any. */
  onCancel: () => void;
}

/** The ends, date and day length of a plan, with a live summary of the days that they give. */
export function PlanSetup({
  path,
  bedVillages,
  draft,
  onSubmit,
  onCancel,
}: PlanSetupProps): ReactNode {
  const { t } = useTranslation('plan');
  const { formatDistance } = useFormat();
  const villages = useMemo(() => listStopVillages(path), [path]);
  const [startKm, setStartKm] = useState(draft.stops[0]?.km ?? 0);
  const [endKm, setEndKm] = useState(draft.stops.at(-1)?.km ?? path.lengthKm);
  const [target, setTarget] = useState<PlanTarget>({ dailyKm: DEFAULT_DAILY_KM });
  const startVillages = villages.slice(0, -1);
  const start = findNearestVillage(startVillages, startKm)!;
  const endVillages = villages.filter(({ km }) => km > start.km + KM_TOLERANCE);
  const end = findNearestVillage(endVillages, endKm > start.km ? endKm : path.lengthKm)!;
  const stageTowns = villages.filter(({ km }) =>
    path.legs.some(
      (leg) => Math.min(Math.abs(leg.startKm - km), Math.abs(leg.endKm - km)) < KM_TOLERANCE,
    ),
  );
  const { startDate } = draft;
  const { stops, days } = useMemo(() => {
    const plannedStops = planStops({ path, bedVillages, start, end, startDate, target });
    return { stops: plannedStops, days: buildPlanDays(path, plannedStops, startDate) };
  }, [bedVillages, end, path, start, startDate, target]);
  const lengthsKm = days.map((day) => measureEffort(path, day).footKm);
  const hasDays = draft.days.length > 0;

  return (
    <Screen
      kind="modal"
      title={t('title')}
      footer={
        <>
          <Button label={t(hasDays ? 'replaceDays' : 'showDays')} onPress={() => onSubmit(stops)} />
          {hasDays && <Button variant="link" label={t('keepDays')} onPress={onCancel} />}
        </>
      }
    >
      <ListGroup>
        <VillageRow
          label={t('start')}
          Icon={MapPin}
          value={start}
          villages={startVillages}
          suggestions={stageTowns}
          onChange={({ km }) => setStartKm(km)}
        />
        <VillageRow
          label={t('end')}
          Icon={Flag}
          value={end}
          villages={endVillages}
          suggestions={stageTowns}
          onChange={({ km }) => setEndKm(km)}
        />
        <StartDateRow draft={draft} />
      </ListGroup>
      <SegmentedControl
        label={t('planBy')}
        options={[
          { value: 'dailyKm', label: t('dailyDistance') },
          { value: 'dayCount', label: t('numberOfDays') },
        ]}
        value={'dailyKm' in target ? 'dailyKm' : 'dayCount'}
        onChange={(value) =>
          setTarget(value === 'dailyKm' ? { dailyKm: DEFAULT_DAILY_KM } : { dayCount: days.length })
        }
      />
      <ListGroup>
        <TargetStepper target={target} onChange={setTarget} />
      </ListGroup>
      <RouteFigures days={days} />
      <AppText variant="secondary" color="textMuted">
        {t('summary', {
          shortest: formatDistance(Math.min(...lengthsKm)),
          longest: formatDistance(Math.max(...lengthsKm)),
        })}
      </AppText>
      {'dayCount' in target && days.length < target.dayCount && (
        <Notice tone="warning" text={t('tooFewBeds')} />
      )}
      <CompostelaNotice days={days} />
    </Screen>
  );
}
