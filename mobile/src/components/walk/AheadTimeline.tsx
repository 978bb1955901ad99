import { useNavigation } from '@react-navigation/native';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import { listVillagesAhead, listWaysideServices } from '@vieiro/common/walk/ahead';
import type { VillageAhead } from '@vieiro/common/walk/ahead';
import { estimateArrival, type Arrival, type Departure } from '@vieiro/common/walk/arrival';
import { hasBoatAhead, type WalkDay } from '@vieiro/common/walk/days';
import type { PathResource } from '@vieiro/common/walk/placement';
import { getServiceKind } from '@vieiro/common/walk/services';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { Card } from '../common/Card';
import { ResourceListItem } from '../resource/ResourceListItem';
import { ResourceStatusText } from '../resource/ResourceStatusText';
import { ExpandableList } from '../stage/ExpandableList';
import { TimelineRow } from './TimelineRow';

interface VillageRowProps {
  departure: Departure;
  entry: VillageAhead;
  color: string;
  isTimeKnown: boolean;
}

/** Opens to the village's services, each with its status on arrival. */
function VillageRow({ departure, entry, color, isTimeKnown }: VillageRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { village, distanceKm, arrivalMs, kinds, services } = entry;
  const canExpand = isTimeKnown && services.length > 0;
  return (
    <>
      <TimelineRow
        title={shortenTownName(village.name)}
        distanceKm={distanceKm}
        arrivalMs={isTimeKnown ? arrivalMs : null}
        kinds={kinds}
        color={color}
        isExpanded={isExpanded}
        onPress={canExpand ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && (
        <Card style={styles.services}>
          <ExpandableList
            items={services}
            renderItem={(service) => {
              const arrival = estimateArrival(departure, service);
              return (
                <ResourceListItem
                  key={`${service.resource.id}/${service.km}`}
                  resource={service.resource}
                  timeMs={arrival.timeMs}
                  distanceM={arrival.distanceKm * 1000}
                  hasDivider={service !== services.at(-1)}
                />
              );
            }}
          />
        </Card>
      )}
    </>
  );
}

function WaysideRow({ arrival, color }: { arrival: Arrival; color: string }): ReactNode {
  const navigation = useNavigation();
  const { resource, distanceKm, timeMs } = arrival;
  const kind = getServiceKind(resource);
  return (
    <TimelineRow
      title={useResourceName()(resource)}
      distanceKm={distanceKm}
      arrivalMs={timeMs}
      kinds={kind ? [kind] : []}
      color={color}
      status={<ResourceStatusText resource={resource} timeMs={timeMs} />}
      onPress={() => navigation.navigate('Resource', { resourceId: resource.id })}
    />
  );
}

interface AheadTimelineProps {
  departure: Departure;
  day: WalkDay;
  items: PathResource[];
  color: string;
}

/** The villages ahead, and the services between them, in walking order. */
export function AheadTimeline({ departure, day, items, color }: AheadTimelineProps): ReactNode {
  const isTimeKnown = !hasBoatAhead(day, departure.km);
  const villageRows = listVillagesAhead(departure, day.villages, items).map((entry) => ({
    km: entry.village.km,
    row: (
      <VillageRow
        key={entry.village.km}
        departure={departure}
        entry={entry}
        color={color}
        isTimeKnown={isTimeKnown}
      />
    ),
  }));
  const waysideServices = isTimeKnown ? listWaysideServices(departure, day.villages, items) : [];
  const waysideRows = waysideServices.map((arrival) => ({
    km: arrival.km,
    row: (
      <WaysideRow key={`${arrival.resource.id}/${arrival.km}`} arrival={arrival} color={color} />
    ),
  }));
  return (
    <View testID="ahead-timeline">
      {[...villageRows, ...waysideRows]
        .sort((first, second) => first.km - second.km)
        .map(({ row }) => row)}
    </View>
  );
}

const styles = StyleSheet.create({
  services: { paddingVertical: 0, paddingHorizontal: SPACING.md },
});
