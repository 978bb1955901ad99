import { useNavigation } from '@react-navigation/native';
import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { adaptColor } from '@vieiro/common/tokens';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutes } from '../../hooks/content/useRoutes';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { useTheme } from '../../styles/theme';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { RouteListItem } from './RouteListItem';

export function OfficialRouteList(): ReactNode {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const localizeText = useLocalizeText();
  const formatFromTo = useFormatFromTo();
  const { formatDistance } = useFormat();
  const routesQuery = useRoutes();
  const { scheme } = useTheme();
  const linesByRoute = useMemo(
    () =>
      routesQuery.data?.map(({ geometry, color }) => [
        { points: decodeGeometry(geometry), color: adaptColor(color, scheme) },
      ]),
    [routesQuery.data, scheme],
  );
  if (!routesQuery.data) return <QueryFallback query={routesQuery} />;
  return (
    <Section title={t('routes.title')}>
      {routesQuery.data.map((route, index) => (
        <RouteListItem
          key={route.id}
          name={localizeText(route.name)}
          detail={formatFromTo(route)}
          summary={`${formatDistance(route.lengthKm, 0)} · ${t('stageCount', { count: route.stageIds.length })}`}
          lines={linesByRoute?.[index] ?? []}
          onPress={() => navigation.navigate('RouteOverview', { routeId: route.id })}
        />
      ))}
    </Section>
  );
}
