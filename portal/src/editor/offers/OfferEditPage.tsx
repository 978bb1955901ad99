import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import { toMadridTime } from '@vieiro/common/time/madrid';
import { Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { api, readData } from '../../api/client';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Page } from '../../components/Page';
import { LoadingState } from '../../components/States';
import { SAVED_STATE } from '../../components/UnsavedChangesGuard';
import { fillLanguages, type TextByLanguage } from '../forms/formValues';
import { DraftLoader, RecordForm, useOpenCreatedRecord } from '../forms/RecordForm';
import { useRecordForm } from '../forms/useRecordForm';
import { buildResourcesQuery, useEditorMutation } from '../queries';
import { OfferFields } from './OfferFields';

type OfferDraft = Schemas['OfferDraft'];
type Business = Schemas['ResourceSummary'];
export type OfferValues = {
  resource: Business | null;
  title: TextByLanguage;
  text: TextByLanguage;
  validFrom: string;
  validTo: string;
};

const BACK_LINK = { to: '/editor/offers', label: 'Offers' };
const SAVED_TEXT = 'The app lists it on its days.';

function toOfferValues(
  fields: Partial<OfferDraft['fields']>,
  resource: Business | null,
): OfferValues {
  return {
    resource,
    title: fillLanguages(fields.title),
    text: fillLanguages(fields.text),
    validFrom: fields.validFrom ?? '',
    validTo: fields.validTo ?? '',
  };
}

function fetchOffer(id: string): Promise<OfferDraft> {
  return readData(api.GET('/editor/offers/{id}', { params: { path: { id } } }));
}

function saveOffer(
  { resource, ...values }: OfferValues,
  draft: OfferDraft | null,
): Promise<OfferDraft> {
  const fields = { ...values, resourceId: resource?.id ?? '' };
  if (!draft) return readData(api.POST('/editor/offers', { body: fields }));
  return readData(
    api.PUT('/editor/offers/{id}', {
      params: { path: { id: draft.id } },
      body: { revision: draft.revision, fields },
    }),
  );
}

/** `?resource=ID` preselects the business. */
export function OfferCreatePage(): ReactNode {
  const resourceId = useSearchParams()[0].get('resource') ?? '';
  const query = useQuery({
    ...buildResourcesQuery({ search: resourceId }),
    enabled: Boolean(resourceId),
  });
  if (resourceId && !query.isFetched) return <LoadingState />;
  return <NewOfferForm business={query.data?.items.find(({ id }) => id === resourceId) ?? null} />;
}

function NewOfferForm({ business }: { business: Business | null }): ReactNode {
  const [emptyValues] = useState(() =>
    toOfferValues({ validFrom: toMadridTime(Date.now()).date }, business),
  );
  const state = useRecordForm<OfferDraft | null, OfferValues>({
    initialDraft: null,
    toValues: (draft) => (draft ? toOfferValues(draft.fields, draft.resource) : emptyValues),
    save: saveOffer,
    onSaved: useOpenCreatedRecord(),
  });
  return (
    <Page title="New offer" back={BACK_LINK}>
      <RecordForm state={state} savedText={SAVED_TEXT}>
        <OfferFields />
      </RecordForm>
    </Page>
  );
}

export function OfferEditPage(): ReactNode {
  return (
    <DraftLoader kind="offer" fetchDraft={fetchOffer}>
      {(draft) => <OfferForm initialDraft={draft} />}
    </DraftLoader>
  );
}

function OfferForm({ initialDraft }: { initialDraft: OfferDraft }): ReactNode {
  const state = useRecordForm<OfferDraft, OfferValues>({
    initialDraft,
    toValues: (draft) => toOfferValues(draft.fields, draft.resource),
    save: saveOffer,
    reload: () => fetchOffer(initialDraft.id),
  });
  return (
    <Page
      title={localizeText(state.draft.fields.title, 'en')}
      back={BACK_LINK}
      actions={<DeleteOfferButton {...state.draft} />}
    >
      <RecordForm state={state} savedText={SAVED_TEXT}>
        <OfferFields />
      </RecordForm>
    </Page>
  );
}

function DeleteOfferButton({ id, revision }: OfferDraft): ReactNode {
  const navigate = useNavigate();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useEditorMutation(() =>
    api.DELETE('/editor/offers/{id}', { params: { path: { id }, query: { revision } } }),
  );
  return (
    <>
      <Button variant="danger" icon={Trash2} onClick={() => setIsConfirming(true)}>
        Delete
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Delete this offer?"
          confirmLabel="Delete offer"
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          text="It leaves the app at once. This cannot be undone."
          conflictText="Another editor has changed this offer. Reload the page to see it first."
          onConfirm={() =>
            deletion.mutate(undefined, {
              onSuccess: () => navigate(BACK_LINK.to, { state: SAVED_STATE }),
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
