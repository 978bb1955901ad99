import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import { Footprints } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { TranslationBadge } from '../components/Badge';
import { createTableHelper, DataTable } from '../components/DataTable';
import { ListPage } from '../components/ListPage';
import { RecordLink } from '../components/RecordLink';
import { UNTRANSLATED_CHOICE } from '../labels';
import { matchesSearch } from '../matchesSearch';
import { routesQuery } from '../queries';
import { useFilters } from '../useFilters';

type StageRow = Schemas['StageSummary'] & { routeName?: string; color?: string };

const helper = createTableHelper<StageRow>();
const COLUMNS = helper.columns([
  helper.accessor(({ fields }) => `${fields.fromName} – ${fields.toName}`, {
    header: 'Stage',
    cell: ({ row: { original: stage }, getValue }) => (
      <RecordLink
        to={stage.id}
        icon={Footprints}
        color={stage.color}
        title={getValue()}
        detail={`${stage.routeName ?? stage.routeId}, ${stage.variantId ? 'variant ' : ''}stage ${stage.order}`}
      />
    ),
  }),
  helper.accessor(({ fields }) => fields.officialKm ?? 0, {
    header: 'Official length',
    cell: ({ getValue }) =>
      getValue() ? `${getValue().toFixed(1)} km` : <span className="muted">None</span>,
  }),
  helper.accessor((stage) => stage.missingLanguages.length, {
    header: 'Translations',
    cell: ({ row }) => <TranslationBadge {...row.original} />,
  }),
]);

export function StageListPage(): ReactNode {
  const filters = useFilters();
  const routes = useQuery(routesQuery).data ?? [];
  const query = useQuery({
    queryKey: ['editor', 'stages'],
    queryFn: () => readData(api.GET('/editor/stages')),
  });
  const routeNames = Object.fromEntries(
    routes.map(({ id, fields }) => [id, localizeText(fields.name, 'en')]),
  );

  function isListed({ id, routeId, fields, missingLanguages }: Schemas['StageSummary']): boolean {
    return (
      ['', routeId].includes(filters.getValue('route')) &&
      (!filters.getValue('subset') || missingLanguages.length > 0) &&
      matchesSearch(filters.getValue('search'), [id, fields.fromName, fields.toName])
    );
  }

  function toStageRow(stage: Schemas['StageSummary']): StageRow {
    const color = routes.find(({ id }) => id === stage.routeId)?.fields.color;
    return { ...stage, routeName: routeNames[stage.routeId], color };
  }

  return (
    <ListPage
      title="Stages"
      subtitle="Descriptions, official figures and photos."
      searchPlaceholder="Start or end town"
      choiceFilters={[
        { name: 'route', label: 'Route', defaultLabel: 'All routes', choices: routeNames },
        { name: 'subset', label: 'Show', defaultLabel: 'All stages', choices: UNTRANSLATED_CHOICE },
      ]}
      query={query}
    >
      {(stages) => (
        <DataTable
          label="Stages"
          columns={COLUMNS}
          rows={stages.filter(isListed).map(toStageRow)}
        />
      )}
    </ListPage>
  );
}
