import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { api, readData } from '../api/client';
import { guideQuery } from '../api/contentQueries';
import { hasErrorStatus } from '../api/errors';
import { Page } from '../components/Page';
import { QueryView } from '../components/States';
import { NotFoundPage } from '../pages/NotFoundPage';
import { RouteBuilder } from './RouteBuilder';

export function RouteBuilderPage(): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const { id } = useParams();
  const guide = useQuery(guideQuery);
  // Read once per visit: the form's edits are based on this revision.
  const route = useQuery({
    queryKey: ['personalRoute', id],
    queryFn: () =>
      id ? readData(api.GET('/personal-routes/{id}', { params: { path: { id } } })) : null,
    staleTime: 'static',
    gcTime: 0,
  });
  if (hasErrorStatus(route.error, 404, 422)) return <NotFoundPage />;
  return (
    <Page
      title={t(id ? 'edit' : 'new')}
      back={{ to: '/routes', label: t('common:navigation.routes') }}
    >
      <QueryView query={guide}>
        {(guideData) => (
          <QueryView query={route}>
            {(savedRoute) => <RouteBuilder key={id} guide={guideData} savedRoute={savedRoute} />}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}
