import { useNavigation } from '@react-navigation/native';
import { clampValue } from '@vieiro/common/geo/plane';
import { hasBoatAhead, type WalkDay } from '@vieiro/common/walk/days';
import { getPathCoordinate } from '@vieiro/common/walk/path';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useDayResources, useDeparture } from '../../hooks/walk/useWalkDay';
import { useWalkProgress } from '../../hooks/walk/useWalkProgress';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { useTheme } from '../../styles/theme';
import { selectHighlights } from '../../utils/mapHighlights';
import { getDayColor } from '../../utils/routeMapLayers';
import { DeferredMount } from '../common/DeferredMount';
import { HeroScreen } from '../common/HeroScreen';
import { QueryFallback } from '../common/QueryFallback';
import { SegmentedControl } from '../common/SegmentedControl';
import { StageEvents } from '../event/StageEvents';
import { ApproximateLineNotice } from '../route/ApproximateLineNotice';
import { RouteMap } from '../route/RouteMap';
import { AheadPanel } from '../walk/AheadPanel';
import { OffRouteNotice } from '../walk/OffRouteNotice';
import { DayHeader } from './DayHeader';
import { DayNeighbours } from './DayNeighbours';
import { filterByTab, RESOURCE_TABS } from './resourceTabs';
import { StageAbout } from './StageAbout';
import { StageFigures } from './StageFigures';
import { StageProfileCard } from './StageProfileCard';
import { useResourcePins } from './useResourcePins';
import { VillageResourceList } from './VillageResourceList';

const TABS = ['ahead', ...RESOURCE_TABS, 'about'] as const;

/** The page of an official stage or of a plan's day. `day` is one of the walk's days. */
export function DayPage({ walk, day }: { walk: LoadedWalk; day: WalkDay }): ReactNode {
  const { path, source } = walk;
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const name = useFormatFromTo()(day);
  const color = getDayColor(walk.routes, day, useTheme().scheme);
  const [tab, setTab] = useState<(typeof TABS)[number]>('ahead');
  const [selectedKm, setSelectedKm] = useState<number | null>(null);
  const { items, query } = useDayResources(path, day);
  const progress = useWalkProgress(walk);
  const dayIndex = walk.days.indexOf(day);
  const location = progress.location?.dayIndex === dayIndex ? progress.location : null;
  const km = Math.min(location?.km ?? day.startKm, day.endKm);
  const departure = useDeparture(path, km, progress.timeMs);

  // The pins follow the lists in a background render.
  const mapItems = useDeferredValue(items);
  const pinnedItems = useMemo(() => {
    if (tab !== 'ahead' && tab !== 'about') return filterByTab(mapItems ?? [], tab);
    return selectHighlights(mapItems ?? [], day);
  }, [day, mapItems, tab]);
  const pins = useResourcePins(pinnedItems);

  function renderTab(): ReactNode {
    if (tab === 'about') return <StageAbout walk={walk} day={day} />;
    if (!items) return <QueryFallback query={query} />;
    if (tab === 'ahead') {
      const panelProps = { walk, day, items, color, departure, location };
      return <AheadPanel {...panelProps} isActive={progress.isActive} />;
    }
    return (
      <VillageResourceList
        tab={tab}
        day={day}
        items={items}
        departure={location && !hasBoatAhead(day, km) ? departure : null}
        timeMs={progress.timeMs}
      />
    );
  }

  return (
    <HeroScreen
      title={name}
      heroHeightRatio={0.34}
      renderHero={(insets) => (
        <RouteMap
          walk={walk}
          day={day}
          name={name}
          insets={insets}
          pins={pins}
          marker={selectedKm === null ? null : getPathCoordinate(path, day.startKm + selectedKm)}
          onPressPin={(resourceId) => navigation.navigate('Resource', { resourceId })}
          onExpand={() => navigation.navigate('FullScreenMap', { source, dayIndex })}
        />
      )}
    >
      <DayHeader walk={walk} day={day} />
      <StageFigures path={path} day={day} />
      <StageProfileCard
        day={day}
        color={color}
        positionKm={location && clampValue(km - day.startKm, 0, day.endKm - day.startKm)}
        selectedKm={selectedKm}
        onSelectKm={setSelectedKm}
      />
      <OffRouteNotice cue={location?.offRouteCue} />
      <SegmentedControl
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {renderTab()}
      <DeferredMount>
        <StageEvents day={day} />
        <ApproximateLineNotice days={[day]} />
        <DayNeighbours walk={walk} dayIndex={dayIndex} />
      </DeferredMount>
    </HeroScreen>
  );
}
