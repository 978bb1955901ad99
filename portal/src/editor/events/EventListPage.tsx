import { useQuery } from '@tanstack/react-query';
import { localizeText } from '@vieiro/common/languages';
import { TYPE_COLORS } from '@vieiro/common/tokens';
import { PartyPopper } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { Badge, TranslationBadge } from '../components/Badge';
import { createTableHelper, DataTable } from '../components/DataTable';
import { ListPage } from '../components/ListPage';
import { RecordLink } from '../components/RecordLink';
import { Timestamp } from '../components/Timestamp';
import { EVENT_KIND_LABELS, UNTRANSLATED_CHOICE } from '../labels';
import { matchesSearch } from '../matchesSearch';
import { useFilters } from '../useFilters';
import type { EventDraft } from './eventValues';

const SUBSET_LABELS = {
  unconfirmed: 'Unconfirmed',
  ...UNTRANSLATED_CHOICE,
  cancelled: 'Cancelled',
  past: 'Past',
};
const STATUS_TONES = { Confirmed: 'accent', Unconfirmed: 'warning', Cancelled: 'danger' } as const;

function getStatus({ fields }: EventDraft): keyof typeof STATUS_TONES {
  if (fields.cancelled) return 'Cancelled';
  return fields.dateConfirmed ? 'Confirmed' : 'Unconfirmed';
}

function isInSubset(event: EventDraft, subset?: keyof typeof SUBSET_LABELS): boolean {
  if (Date.parse(event.fields.endsAt) < Date.now()) return subset === 'past';
  if (subset === 'untranslated')
    return !event.fields.cancelled && event.missingLanguages.length > 0;
  return !subset || getStatus(event) === SUBSET_LABELS[subset];
}

const helper = createTableHelper<EventDraft>();
const COLUMNS = helper.columns([
  helper.accessor(({ fields }) => localizeText(fields.title, 'en'), {
    header: 'Event',
    cell: ({
      row: {
        original: { id, fields },
      },
      getValue,
    }) => (
      <RecordLink
        to={id}
        icon={PartyPopper}
        color={TYPE_COLORS.event}
        title={getValue()}
        detail={`${EVENT_KIND_LABELS[fields.kind]} · ${fields.town}`}
      />
    ),
  }),
  helper.accessor('fields.startsAt', {
    header: 'Starts',
    cell: ({ row, getValue }) => (
      <Timestamp value={getValue()} hasTime={!row.original.fields.allDay} />
    ),
  }),
  helper.accessor(getStatus, {
    header: 'Status',
    cell: ({ getValue }) => <Badge tone={STATUS_TONES[getValue()]}>{getValue()}</Badge>,
  }),
  helper.accessor((event) => event.missingLanguages.length, {
    header: 'Translations',
    cell: ({ row }) => <TranslationBadge {...row.original} />,
  }),
]);

export function EventListPage(): ReactNode {
  const filters = useFilters();
  const query = useQuery({
    queryKey: ['editor', 'events'],
    queryFn: () => readData(api.GET('/editor/events')),
  });

  function isListed(event: EventDraft): boolean {
    const texts = [...Object.values(event.fields.title), event.fields.town];
    return (
      isInSubset(event, filters.getChoice('subset', SUBSET_LABELS)) &&
      matchesSearch(filters.getValue('search'), texts)
    );
  }

  return (
    <ListPage
      title="Events"
      subtitle="Yearly festivals appear by themselves, unconfirmed until you check the date."
      createLabel="New event"
      searchPlaceholder="Title or town"
      choiceFilters={[
        { name: 'subset', label: 'Show', defaultLabel: 'Upcoming', choices: SUBSET_LABELS },
      ]}
      emptyState={{
        icon: PartyPopper,
        title: 'No events yet',
        text: 'Add a festival, a concert or a workshop with “New event”.',
      }}
      query={query}
    >
      {(events) => <DataTable label="Events" columns={COLUMNS} rows={events.filter(isListed)} />}
    </ListPage>
  );
}
