import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import { LOOK_BACK_KM } from '@vieiro/common/walk/ahead';
import { estimateArrivalMs, type Departure } from '@vieiro/common/walk/arrival';
import type { WalkDay } from '@vieiro/common/walk/days';
import {
  groupByVillage,
  type PathResource,
  type VillageGroup,
} from '@vieiro/common/walk/placement';
import { VILLAGE_RADIUS_KM } from '@vieiro/common/walk/services';
import Signpost from 'lucide-react-native/icons/signpost';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { AppText } from '../common/AppText';
import { DeferredMount } from '../common/DeferredMount';
import { EmptyState } from '../common/EmptyState';
import { ResourceListItem } from '../resource/ResourceListItem';
import { ExpandableList } from './ExpandableList';
import { filterByTab, type ResourceTab } from './resourceTabs';

/** A shorter detour is not worth a mention. */
const MIN_SHOWN_DETOUR_M = 150;

interface VillageResourceListProps {
  tab: ResourceTab;
  day: WalkDay;
  items: PathResource[];
  /** Given while the pilgrim walks this day: what lies ahead then has its status on arrival. */
  departure: Departure | null;
  timeMs: number;
}

/** Official hostels first, then other hostels, then what is beside the path; closed places last. */
function getListRank({ resource, offsetM }: PathResource): number {
  if (resource.reportedClosed) return 4;
  if (resource.official) return 0;
  if (resource.type === 'hostel') return 1;
  return offsetM < MIN_SHOWN_DETOUR_M ? 2 : 3;
}

export const VillageResourceList = memo(function VillageResourceList({
  tab,
  day,
  items,
  departure,
  timeMs,
}: VillageResourceListProps): ReactNode {
  const { t } = useTranslation('walk');
  const { formatDistance, formatProximity, formatTime } = useFormat();
  const groups = useMemo(() => {
    const tabItems = filterByTab(items, tab).sort(
      (first, second) => getListRank(first) - getListRank(second),
    );
    return groupByVillage(day.villages, tabItems).filter((group) => group.items.length > 0);
  }, [day, items, tab]);
  if (groups.length === 0) {
    return <EmptyState Icon={Signpost} title={t('noneKnown')} text={t(`empty.${tab}`)} />;
  }

  const findArrivalMs = (km: number, offsetM = 0) =>
    departure && km >= departure.km - LOOK_BACK_KM
      ? estimateArrivalMs(departure, km, offsetM / 1000)
      : null;
  const formatDetour = (offsetM: number) =>
    offsetM < MIN_SHOWN_DETOUR_M ? undefined : `+\u00a0${formatProximity(offsetM)}`;
  const isBehind = ({ village }: VillageGroup) =>
    departure !== null && village.km < departure.km - VILLAGE_RADIUS_KM;
  const groupsAheadFirst = [
    ...groups.filter((group) => !isBehind(group)),
    ...groups.filter(isBehind),
  ];

  function renderGroup(group: VillageGroup): ReactNode {
    const { village, items: villageItems } = group;
    const arrivalMs = findArrivalMs(village.km);
    return (
      <View key={`${tab}/${village.km}`}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {shortenTownName(village.name)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t('list.fromStart', { distance: formatDistance(village.km - day.startKm) })}
            {arrivalMs !== null && ` · ${t('about', { time: formatTime(arrivalMs) })}`}
            {isBehind(group) && ` · ${t('list.behind')}`}
          </AppText>
        </View>
        <ExpandableList
          items={villageItems}
          renderItem={({ resource, km, offsetM }) => (
            <ResourceListItem
              key={`${resource.id}/${km}`}
              resource={resource}
              timeMs={findArrivalMs(km, offsetM) ?? timeMs}
              trailingText={formatDetour(offsetM)}
            />
          )}
        />
      </View>
    );
  }

  return (
    <>
      <AppText variant="secondary" color="textMuted">
        {t(departure ? 'list.legendOnArrival' : 'list.legendNow')}
      </AppText>
      {groupsAheadFirst.slice(0, 1).map(renderGroup)}
      <DeferredMount>{groupsAheadFirst.slice(1).map(renderGroup)}</DeferredMount>
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
