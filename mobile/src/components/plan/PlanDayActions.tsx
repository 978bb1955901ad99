import { countBedsInSeason, type BedVillage } from '@vieiro/common/plan/bedVillages';
import {
  addStop,
  listVillagesBetween,
  MAX_REST_DAY_COUNT,
  moveStop,
  removeStop,
  setRestDays,
  type PathStop,
} from '@vieiro/common/plan/dayPlan';
import type { PathVillage, WalkPath } from '@vieiro/common/walk/path';
import Flag from 'lucide-react-native/icons/flag';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import type { PlanDraft } from '../../hooks/plan/usePlanDraft';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Stepper } from '../common/Stepper';
import { VillageOptions } from '../walk/VillageOptions';

interface PlanDayActionsProps {
  path: WalkPath;
  bedVillages: BedVillage[];
  draft: PlanDraft;
  dayIndex: number;
  onDone: () => void;
}

/** The ways to change one day of a plan, for a sheet. */
export function PlanDayActions(props: PlanDayActionsProps): ReactNode {
  const { path, bedVillages, draft, dayIndex, onDone } = props;
  const { t } = useTranslation('plan');
  const { formatDistance } = useFormat();
  const [choice, setChoice] = useState<'move' | 'add' | null>(null);
  const { stops, days } = draft;
  const stopIndex = dayIndex + 1;
  const [start, end, nextEnd] = stops.slice(dayIndex);
  const date = days[dayIndex]?.date;
  if (!start || !end || !date) return null;
  const innerVillages = listVillagesBetween(path, start, end);

  function applyStops(nextStops: PathStop[]): void {
    draft.setStops(nextStops);
    onDone();
  }

  const formatOption = ({ km }: PathVillage) => {
    const count = countBedsInSeason(bedVillages, km, date);
    const lodgings = count > 0 ? t('lodgingCount', { count }) : t('noBed');
    return `${formatDistance(km - start.km)} · ${lodgings}`;
  };

  if (choice) {
    const isMoving = choice === 'move';
    return (
      <VillageOptions
        label={t(isMoving ? 'moveStop' : 'addStop')}
        villages={isMoving ? listVillagesBetween(path, start, nextEnd) : innerVillages}
        selectedKm={end.km}
        formatDetail={formatOption}
        onSelect={(village) =>
          applyStops(isMoving ? moveStop(stops, stopIndex, village) : addStop(stops, village))
        }
      />
    );
  }
  return (
    <ListGroup>
      <ListRow Icon={Flag} title={t('moveStop')} onPress={() => setChoice('move')} />
      {innerVillages.length > 0 && (
        <ListRow
          Icon={Plus}
          title={t('addStop')}
          detail={t('addStopDetail')}
          onPress={() => setChoice('add')}
        />
      )}
      {nextEnd && (
        <ListRow
          Icon={Merge}
          title={t('removeStop')}
          detail={t('removeStopDetail', { distance: formatDistance(nextEnd.km - start.km) })}
          onPress={() => applyStops(removeStop(stops, stopIndex))}
        />
      )}
      {nextEnd && (
        <Stepper
          label={t('restDays', { name: end.name })}
          value={end.restDayCount}
          valueText={
            end.restDayCount > 0 ? t('dayCount', { count: end.restDayCount }) : t('noRest')
          }
          min={0}
          max={MAX_REST_DAY_COUNT}
          onChange={(count) => draft.setStops(setRestDays(stops, stopIndex, count))}
        />
      )}
    </ListGroup>
  );
}
