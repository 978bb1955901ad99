import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import { Route } from 'lucide-react';
import type { ReactNode } from 'react';
import { TranslationBadge } from '../components/Badge';
import { createTableHelper, DataTable } from '../components/DataTable';
import { ListPage } from '../components/ListPage';
import { RecordLink } from '../components/RecordLink';
import { formatCount, UNTRANSLATED_CHOICE } from '../labels';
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
  const filters = useFilters();
  const query = useQuery(routesQuery);

  function isListed({ fields, missingLanguages }: Schemas['RouteDraft']): boolean {
    return (
      (!filters.getValue('subset') || missingLanguages.length > 0) &&
      matchesSearch(filters.getValue('search'), Object.values(fields.name))
    );
  }

  return (
    <ListPage
      title="Routes"
      subtitle="Names, descriptions and notes. The lines come from the catalog and the imports."
      searchPlaceholder="Route name"
      choiceFilters={[
        { name: 'subset', label: 'Show', defaultLabel: 'All routes', choices: UNTRANSLATED_CHOICE },
      ]}
      emptyState={{
        icon: Route,
        title: 'No routes yet',
        text: 'Ask the operator to run “vieiro load-catalog”.',
      }}
      query={query}
    >
      {(routes) => <DataTable label="Routes" columns={COLUMNS} rows={routes.filter(isListed)} />}
    </ListPage>
  );
}
