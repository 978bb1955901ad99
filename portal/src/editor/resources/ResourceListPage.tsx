import { useQuery } from '@tanstack/react-query';
import type { SortingState } from '@tanstack/react-table';
import type { Schemas } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { Badge, TranslationBadge } from '../components/Badge';
import { createTableHelper, DataTable } from '../components/DataTable';
import { Pager } from '../components/ListControls';
import { ListPage } from '../components/ListPage';
import { getResourceTitleProps, RecordLink } from '../components/RecordLink';
import { Timestamp } from '../components/Timestamp';
import { formatCount, TYPE_LABELS, UNTRANSLATED_CHOICE } from '../labels';
import { buildResourcesQuery, PAGE_SIZE } from '../queries';
import { useFilters } from '../useFilters';

type Resource = Schemas['ResourceSummary'];

const SUBSET_LABELS = {
  corrected: 'With corrections',
  ...UNTRANSLATED_CHOICE,
  hidden: 'Hidden',
  retired: 'Dropped by their source',
};
const SORTABLE_COLUMNS = { name: 'Place', correctedAt: 'Edited' };

const helper = createTableHelper<Resource>();
const COLUMNS = helper.columns([
  helper.accessor('name', {
    header: SORTABLE_COLUMNS.name,
    cell: ({ row }) => <RecordLink to={row.original.id} {...getResourceTitleProps(row.original)} />,
  }),
  helper.display({ header: 'Status', cell: ({ row }) => <ResourceBadges {...row.original} /> }),
  helper.accessor('correctedAt', {
    header: SORTABLE_COLUMNS.correctedAt,
    sortDescFirst: true,
    cell: ({
      row: {
        original: { correctedAt },
      },
    }) => correctedAt && <Timestamp value={correctedAt} hasTime={false} />,
  }),
]);

function ResourceBadges({ status, correctionCount, missingLanguages }: Resource): ReactNode {
  if (status === 'visible' && correctionCount === 0 && missingLanguages.length === 0) return null;
  return (
    <span className="row tight">
      {status !== 'visible' && <Badge>{status === 'hidden' ? 'Hidden' : 'Dropped'}</Badge>}
      {correctionCount > 0 && (
        <Badge tone="accent">{formatCount(correctionCount, 'correction')}</Badge>
      )}
      {missingLanguages.length > 0 && <TranslationBadge missingLanguages={missingLanguages} />}
    </span>
  );
}

export function ResourceListPage(): ReactNode {
  const filters = useFilters();
  const sort = filters.getChoice('sort', SORTABLE_COLUMNS);
  const descending = filters.getValue('order') === 'desc';
  const query = useQuery(
    buildResourcesQuery({
      search: filters.getValue('search'),
      type: filters.getChoice('type', TYPE_LABELS),
      subset: filters.getChoice('subset', SUBSET_LABELS),
      sort,
      descending,
      pageIndex: filters.pageIndex,
      pageSize: PAGE_SIZE,
    }),
  );

  function setSorting([column]: SortingState): void {
    filters.setValues({ sort: column?.id ?? '', order: column?.desc ? 'desc' : '' });
  }

  return (
    <ListPage
      title="Places"
      subtitle="Hostels, food, sights, services and health care."
      createLabel="New place"
      searchPlaceholder="Name or town"
      choiceFilters={[
        { name: 'type', label: 'Type', defaultLabel: 'All types', choices: TYPE_LABELS },
        { name: 'subset', label: 'Show', defaultLabel: 'All places', choices: SUBSET_LABELS },
      ]}
      query={query}
    >
      {({ items, totalCount }) => (
        <div className="stack">
          <p role="status" className="muted small">
            {formatCount(totalCount, 'place')}
          </p>
          <DataTable
            label="Places"
            columns={COLUMNS}
            rows={items}
            serverSorting={[sort ? [{ id: sort, desc: descending }] : [], setSorting]}
          />
          <Pager totalCount={totalCount} />
        </div>
      )}
    </ListPage>
  );
}
