import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import { toMadridTime } from '@vieiro/common/time/madrid';
import { TYPE_COLORS } from '@vieiro/common/tokens';
import { Tag } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { Badge, TranslationBadge } from '../components/Badge';
import { createTableHelper, DataTable } from '../components/DataTable';
import { ListPage } from '../components/ListPage';
import { RecordLink } from '../components/RecordLink';
import { Timestamp } from '../components/Timestamp';
import { getResourceName, UNTRANSLATED_CHOICE } from '../labels';
import { matchesSearch } from '../matchesSearch';
import { useFilters } from '../useFilters';

type OfferDraft = Schemas['OfferDraft'];

const SUBSET_LABELS = { ...UNTRANSLATED_CHOICE, expired: 'Expired' };

function getStatus({
  fields,
  resource,
}: OfferDraft): 'Expired' | 'Place not listed' | 'Scheduled' | 'Active' {
  const today = toMadridTime(Date.now()).date;
  if (fields.validTo < today) return 'Expired';
  if (resource.status !== 'visible') return 'Place not listed';
  return fields.validFrom > today ? 'Scheduled' : 'Active';
}

function isInSubset(offer: OfferDraft, subset?: keyof typeof SUBSET_LABELS): boolean {
  if (getStatus(offer) === 'Expired') return subset === 'expired';
  return subset === 'untranslated' ? offer.missingLanguages.length > 0 : !subset;
}

const helper = createTableHelper<OfferDraft>();
const COLUMNS = helper.columns([
  helper.accessor(({ fields }) => localizeText(fields.title, 'en'), {
    header: 'Offer',
    cell: ({ row: { original: offer }, getValue }) => (
      <RecordLink
        to={offer.id}
        icon={Tag}
        color={TYPE_COLORS.offer}
        title={getValue()}
        detail={getResourceName(offer.resource)}
      />
    ),
  }),
  helper.accessor('fields.validTo', {
    header: 'Last day',
    cell: ({ getValue }) => <Timestamp value={getValue()} hasTime={false} />,
  }),
  helper.accessor(getStatus, {
    header: 'Status',
    cell: ({ getValue }) => (
      <Badge tone={getValue() === 'Active' ? 'accent' : 'neutral'}>{getValue()}</Badge>
    ),
  }),
  helper.accessor((offer) => offer.missingLanguages.length, {
    header: 'Translations',
    cell: ({ row }) => <TranslationBadge {...row.original} />,
  }),
]);

export function OfferListPage(): ReactNode {
  const filters = useFilters();
  const query = useQuery({
    queryKey: ['editor', 'offers'],
    queryFn: () => readData(api.GET('/editor/offers')),
  });

  function isListed(offer: OfferDraft): boolean {
    const texts = [...Object.values(offer.fields.title), offer.resource.name, offer.resource.town];
    return (
      isInSubset(offer, filters.getChoice('subset', SUBSET_LABELS)) &&
      matchesSearch(filters.getValue('search'), texts)
    );
  }

  return (
    <ListPage
      title="Offers"
      subtitle="An offer goes live on its first day, without publishing."
      createLabel="New offer"
      searchPlaceholder="Title, business or town"
      choiceFilters={[
        { name: 'subset', label: 'Show', defaultLabel: 'Not expired', choices: SUBSET_LABELS },
      ]}
      emptyState={{
        icon: Tag,
        title: 'No offers yet',
        text: 'Post one for a business with “New offer”.',
      }}
      query={query}
    >
      {(offers) => <DataTable label="Offers" columns={COLUMNS} rows={offers.filter(isListed)} />}
    </ListPage>
  );
}
