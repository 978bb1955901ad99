import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useFormatFromTo } from '../../hooks/useFormatFromTo';
import { useLocalizeText } from '../../hooks/useLanguage';
import { useRoutes } from '../../hooks/useRoutes';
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
  if (!routesQuery.data) return <QueryFallback query={routesQuery} />;
  return (
    <Section title={t('routes.title')}>
      {routesQuery.data.map((route) => (
        <RouteListItem
          key={route.id}
          name={localizeText(route.name)}
          detail={formatFromTo(route)}
          summary={`${formatDistance(route.lengthKm, 0)} · ${t('stageCount', { count: route.stageIds.length })}`}
          geometry={route.geometry}
          color={route.color}
          onPress={() => navigation.navigate('RouteOverview', { routeId: route.id })}
        />
      ))}
    </Section>
  );
}
