import { useQuery } from '@tanstack/react-query';
import { buildPersonalWalk, getPersonalRouteKind } from '@vieiro/common/plan/personalRoute';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { sumDaysKm } from '@vieiro/common/walk/days';
import { ChevronRight, Plus, Route } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { guideQuery, type Guide } from '../api/contentQueries';
import { LinkButton } from '../components/Button';
import { LinkCard } from '../components/Card';
import { GaliciaSketch } from '../components/GaliciaSketch';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { EmptyState, QueryView } from '../components/States';
import { useFormat } from '../hooks/useFormat';
import { savedRoutesQuery, type SavedRoute } from './queries';
import styles from './routes.module.css';
import { useWalkLines } from './useWalkLines';

function SavedRouteItem({ route, guide }: { route: SavedRoute; guide: Guide }): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const { formatDistance, formatDateWithYear } = useFormat();
  const { days } = useMemo(
    () => buildPersonalWalk(route, guide.routes, guide.stages),
    [route, guide],
  );
  const lines = useWalkLines(days, guide.routes);
  const count = days.length;
  const [from, to] = [days[0]?.fromName, days.at(-1)?.toName].map((name) =>
    shortenTownName(name ?? ''),
  );
  const [detail, size] = {
    line: [t('gpx.detail')],
    stages: [t('fromTo', { from, to }), t('common:stageCount', { count })],
    plan: [route.plan && formatDateWithYear(route.plan.startDate), t('dayCount', { count })],
  }[getPersonalRouteKind(route)];
  return (
    <LinkCard to={`/routes/${route.id}`} className={styles.savedRoute}>
      <GaliciaSketch lines={lines} size={96} />
      <div>
        <h2>{route.name}</h2>
        <p className="muted small">{count > 0 ? detail : t('guideChanged')}</p>
        {count > 0 && (
          <strong className="small">
            {[formatDistance(sumDaysKm(days), 0), size].filter(Boolean).join(' · ')}
          </strong>
        )}
      </div>
      <ChevronRight size={20} />
    </LinkCard>
  );
}

export function SavedRoutesPage(): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const routesQuery = useQuery(savedRoutesQuery);
  const guide = useQuery(guideQuery);
  const { savedName } = (useLocation().state ?? {}) as { savedName?: string };
  const newRouteLink = (
    <LinkButton to="/routes/new" icon={Plus}>
      {t('new')}
    </LinkButton>
  );
  return (
    <Page
      title={t('common:navigation.routes')}
      subtitle={t('list.subtitle')}
      actions={Boolean(routesQuery.data?.length) && newRouteLink}
    >
      {savedName && <Notice tone="success">{t('list.saved', { name: savedName })}</Notice>}
      <QueryView query={routesQuery}>
        {(routes) =>
          routes.length === 0 ? (
            <EmptyState
              icon={Route}
              title={t('list.emptyTitle')}
              text={t('list.emptyText')}
              action={newRouteLink}
            />
          ) : (
            <QueryView query={guide}>
              {(guideData) => (
                <ul className={styles.savedRoutes}>
                  {routes.map((route) => (
                    <li key={route.id}>
                      <SavedRouteItem route={route} guide={guideData} />
                    </li>
                  ))}
                </ul>
              )}
            </QueryView>
          )
        }
      </QueryView>
    </Page>
  );
}
