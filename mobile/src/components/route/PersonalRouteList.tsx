import { useNavigation } from '@react-navigation/native';
import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import {
  getPersonalRouteKind,
  hasGuideChanged,
  type PersonalRoute,
} from '@vieiro/common/plan/personalRoute';
import { sumDaysKm } from '@vieiro/common/walk/days';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { usePersonalRoutes } from '../../hooks/plan/usePersonalRoutes';
import { useWalk } from '../../hooks/walk/useWalk';
import { useTheme } from '../../styles/theme';
import { getDayColor } from '../../utils/routeMapLayers';
import { Section } from '../common/Section';
import { PersonalRouteNotices } from './PersonalRouteNotices';
import { RouteListItem } from './RouteListItem';

function PersonalRouteListItem({ personalRoute }: { personalRoute: PersonalRoute }): ReactNode {
  const { id: personalRouteId, name, plan, customGeometry } = personalRoute;
  const { t } = useTranslation(['plan', 'guide']);
  const navigation = useNavigation();
  const { formatDistance, formatDateWithYear } = useFormat();
  const formatFromTo = useFormatFromTo();
  const { scheme } = useTheme();
  const walk = useWalk({ personalRouteId }).data;
  const isLine = getPersonalRouteKind(personalRoute) === 'line';
  const lines = useMemo(
    () =>
      walk?.days.map((day) => ({
        points: isLine ? decodeGeometry(customGeometry ?? '') : day.villages,
        color: getDayColor(walk.routes, day, scheme),
      })) ?? [],
    [customGeometry, isLine, scheme, walk],
  );
  const days = walk?.days ?? [];

  function formatDetail(): string {
    if (plan) return t('fromDate', { date: formatDateWithYear(plan.startDate) });
    if (isLine) return t('customLine');
    const [firstDay, lastDay] = [days[0], days.at(-1)];
    return firstDay && lastDay ? formatFromTo({ ...firstDay, toName: lastDay.toName }) : '';
  }

  const count = days.length;
  const figures = [
    formatDistance(sumDaysKm(days), 0),
    ...(isLine ? [] : [plan ? t('dayCount', { count }) : t('guide:stageCount', { count })]),
  ];
  return (
    <RouteListItem
      name={name}
      detail={formatDetail()}
      summary={count > 0 ? figures.join(' · ') : ''}
      warning={walk && hasGuideChanged(walk) ? t('changed.title') : undefined}
      lines={lines}
      onPress={() => navigation.navigate('PersonalRoute', { personalRouteId })}
    />
  );
}

/** Renders nothing until a route has been saved. */
export function PersonalRouteList(): ReactNode {
  const { t } = useTranslation('plan');
  const personalRoutes = usePersonalRoutes().data;
  if (!personalRoutes?.length) return null;
  return (
    <Section title={t('myRoutes')}>
      <PersonalRouteNotices />
      {personalRoutes.map((personalRoute) => (
        <PersonalRouteListItem key={personalRoute.id} personalRoute={personalRoute} />
      ))}
    </Section>
  );
}
