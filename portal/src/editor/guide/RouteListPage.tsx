import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import { Route } from 'lucide-react';
import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { EmptyState, QueryView } from '../../components/States';
import { TranslationBadge } from '../components/Badge';
import { createTableHelper, DataTable } from '../components/DataTable';
import { FilterBar, NoMatches, SearchFilter } from '../components/ListControls';
import { RecordLink } from '../components/RecordLink';
import { formatCount } from '../labels';
import { matchesSearch } from '../matchesSearch';
import { routesQuery } from '../queries';
import { useFilters } from '../useFilters';

const helper = createTableHelper<Schemas['RouteDraft']>();
const COLUMNS = helper.columns([
  helper.accessor((route) => localizeText(route.fields.name, 'en'), {
    header: 'Route',
    cell: ({ row: { original: route }, getValue }) => (
      <RecordLink
        to={route.id}
        icon={Route}
        color={route.fields.color}
        title={getValue()}
        detail={route.fields.name.gl}
      />
    ),
  }),
  helper.accessor('stageCount', {
    header: 'Stages',
    cell: ({ getValue }) => formatCount(getValue(), 'stage'),
  }),
  helper.accessor((route) => route.missingLanguages.length, {
    header: 'Translations',
    cell: ({ row }) => <TranslationBadge {...row.original} />,
  }),
]);

export function RouteListPage(): ReactNode {
  const search = useFilters().getValue('search');
  return (
    <Page
      title="Routes"
      subtitle="Names, descriptions and notes. The lines come from the catalog and the imports."
    >
      <FilterBar>
        <SearchFilter placeholder="Route name" />
      </FilterBar>
      <QueryView query={useQuery(routesQuery)}>
        {(routes) => {
          if (routes.length === 0)
            return (
              <EmptyState
                icon={Route}
                title="No routes yet"
                text="Ask the operator to run “vieiro load-catalog”."
              />
            );
          const rows = routes.filter(({ fields }) =>
            matchesSearch(search, Object.values(fields.name)),
          );
          return rows.length === 0 ? (
            <NoMatches />
          ) : (
            <DataTable label="Routes" columns={COLUMNS} rows={rows} />
          );
        }}
      </QueryView>
    </Page>
  );
}
