import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@vieiro/common/tokens';
import type { WalkDay } from '@vieiro/common/walk/days';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, ChipRow } from '../../components/common/Chip';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { HERO_BAR_HEIGHT } from '../../components/common/HeroScreen';
import { IconButton } from '../../components/common/IconButton';
import { SosButton } from '../../components/common/SosButton';
import { RouteMap } from '../../components/route/RouteMap';
import { filterByTab, RESOURCE_TABS } from '../../components/stage/resourceTabs';
import { useResourcePins } from '../../components/stage/useResourcePins';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useWalk } from '../../hooks/walk/useWalk';
import { useDayResources } from '../../hooks/walk/useWalkDay';
import { useWalkName } from '../../hooks/walk/useWalkName';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import type { ScreenProps } from '../../navigation/screenParams';

const FILTERS = ['all', ...RESOURCE_TABS] as const;
const FILTER_BAR_HEIGHT = 52;

interface DayMapProps {
  walk: LoadedWalk;
  day: WalkDay;
  barBottom: number;
}

function DayMap({ walk, day, barBottom }: DayMapProps): ReactNode {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { items } = useDayResources(walk.path, day);
  const pinnedItems = useMemo(
    () => (filter === 'all' ? (items ?? []) : filterByTab(items ?? [], filter)),
    [filter, items],
  );
  return (
    <>
      <RouteMap
        walk={walk}
        day={day}
        name={useFormatFromTo()(day)}
        insets={{ top: barBottom + FILTER_BAR_HEIGHT, bottom: 0 }}
        pins={useResourcePins(pinnedItems)}
        onPressPin={(resourceId) => navigation.navigate('Resource', { resourceId })}
      />
      <View
        role="radiogroup"
        aria-label={t('tabs.label')}
        style={[styles.filters, { top: barBottom }]}
      >
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`tabs.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

export function FullScreenMapScreen({
  navigation,
  route: { params },
}: ScreenProps<'FullScreenMap'>): ReactNode {
  const { t } = useTranslation();
  const getWalkName = useWalkName();
  const safeTop = useSafeAreaInsets().top;
  const walkQuery = useWalk(params.source);
  const walk = walkQuery.data;
  if (!walk?.days.length) return <FallbackScreen query={walkQuery} />;

  const day = params.dayIndex === undefined ? undefined : walk.days[params.dayIndex];
  const barBottom = safeTop + HERO_BAR_HEIGHT;
  return (
    <View style={styles.screen}>
      {day ? (
        <DayMap walk={walk} day={day} barBottom={barBottom} />
      ) : (
        <RouteMap walk={walk} name={getWalkName(walk)} insets={{ top: barBottom, bottom: 0 }} />
      )}
      <View style={[styles.bar, { top: safeTop }]}>
        <IconButton
          variant="floating"
          Icon={X}
          label={t('actions.close')}
          onPress={() => navigation.goBack()}
        />
        <SosButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: HERO_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  filters: { position: 'absolute', left: 0, right: 0 },
});
