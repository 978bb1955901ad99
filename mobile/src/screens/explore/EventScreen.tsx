import type { GuideEvent } from '@vieiro/common/api/types';
import { listCornersAround } from '@vieiro/common/geo/coordinates';
import { SPACING } from '@vieiro/common/tokens';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Navigation from 'lucide-react-native/icons/navigation';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Store from 'lucide-react-native/icons/store';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { GuideMap } from '../../components/map/GuideMap';
import { LinkFailureSheet } from '../../components/resource/LinkFailureSheet';
import { TYPE_STYLES } from '../../components/resource/resourceStyle';
import { useContentQuery } from '../../hooks/content/useContentQuery';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { useFormatEventDate, useUpcomingEvents } from '../../hooks/live/useEvents';
import type { MapProps } from '../../native/mapProps';
import type { ScreenProps } from '../../navigation/screenParams';
import { listStages } from '../../offline/stages';
import { useTheme } from '../../styles/theme';
import { buildRouteMapLayers } from '../../utils/routeMapLayers';

/** About 2 km, the distance within which a stage counts as passing the event. */
const MAP_RADIUS_DEGREES = 0.02;

function EventMap({ event, insets }: { event: GuideEvent } & Pick<MapProps, 'insets'>): ReactNode {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  const { data: stages = null } = useContentQuery({
    key: ['eventStages', event.stageIds],
    sections: [],
    read: async (database) =>
      (await listStages(database)).filter(({ id }) => event.stageIds.includes(id)),
  });
  const layers = useMemo(() => {
    const { id, lat, lng, town } = event;
    return {
      ...(stages && buildRouteMapLayers(stages, colors.accent)),
      pins: [{ id, lat, lng, label: town, ...TYPE_STYLES.event }],
      focusPoints: listCornersAround(event, MAP_RADIUS_DEGREES),
    };
  }, [colors.accent, event, stages]);
  return (
    <GuideMap
      {...layers}
      insets={insets}
      isInteractive={false}
      accessibilityLabel={t('map.label', { name: event.town })}
    />
  );
}

export function EventScreen({ navigation, route: { params } }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation('listings');
  const localizeText = useLocalizeText();
  const formatEventDate = useFormatEventDate();
  const links = useResourceLinks();
  const timeMs = useCurrentTime();
  const { events, query } = useUpcomingEvents();
  const event = events.find(({ id }) => id === params.eventId);
  if (!query.data) return <FallbackScreen query={query} />;
  if (!event) {
    return (
      <Screen title={t('events.title')}>
        <EmptyState
          Icon={PartyPopper}
          title={t('events.gone')}
          action={{ label: t('events.all'), onPress: () => navigation.popTo('Events') }}
        />
      </Screen>
    );
  }
  const { resourceId, dateConfirmed } = event;
  const [title, description] = [event.title, event.description].map(localizeText);
  return (
    <HeroScreen
      title={title ?? ''}
      heroHeightRatio={0.32}
      renderHero={(insets) => <EventMap event={event} insets={insets} />}
    >
      <View style={styles.heading}>
        <AppText variant="label" color="textMuted">
          {t(`events.kind.${event.kind}`)} · {event.town}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="bodyStrong" color="accent">
          {formatEventDate(event)}
        </AppText>
        {dateConfirmed && Date.parse(event.startsAt) <= timeMs && (
          <Badge label={t('events.now')} background="highlight" color="onHighlight" />
        )}
      </View>
      {!dateConfirmed && (
        <Notice
          Icon={CalendarClock}
          title={t('events.unconfirmed')}
          text={t('events.unconfirmedText')}
        />
      )}
      {description ? <AppText selectable>{description}</AppText> : null}
      <Button
        Icon={Navigation}
        label={t('directions')}
        onPress={() => links.openDirections(event)}
      />
      {resourceId && (
        <Button
          variant="secondary"
          Icon={Store}
          label={t('viewPlace')}
          onPress={() => navigation.navigate('Resource', { resourceId })}
        />
      )}
      <LinkFailureSheet links={links} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
