import isEqual from 'fast-deep-equal';
import { Tag } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { LinkButton } from '../../components/Button';
import { Page } from '../../components/Page';
import { DraftLoader, RecordForm, useOpenCreatedRecord } from '../forms/RecordForm';
import { useRecordForm } from '../forms/useRecordForm';
import { CATEGORY_LABELS, getResourceName, SAVED_TEXTS } from '../labels';
import { ResourceNotices, SourceList } from './ResourceDetails';
import { ResourceFields } from './ResourceFields';
import {
  buildResourceChanges,
  toFieldValues,
  toResourceValues,
  type ResourceDraft,
  type ResourceValues,
} from './resourceValues';

const BACK_LINK = { to: '/editor/resources', label: 'Places' };

function fetchResource(id: string): Promise<ResourceDraft> {
  return readData(api.GET('/editor/resources/{id}', { params: { path: { id } } }));
}

function saveResource(values: ResourceValues, draft: ResourceDraft | null): Promise<ResourceDraft> {
  const changes = buildResourceChanges(values, draft);
  const photos = isEqual(values.photos, draft?.photos) ? null : values.photos;
  if (!draft) return readData(api.POST('/editor/resources', { body: { changes, photos } }));
  const body = { revision: draft.revision, changes, photos, isHidden: values.isHidden };
  return readData(
    api.PATCH('/editor/resources/{id}', { params: { path: { id: draft.id } }, body }),
  );
}

export function ResourceCreatePage(): ReactNode {
  const state = useRecordForm<ResourceDraft | null, ResourceValues>({
    initialDraft: null,
    toValues: toResourceValues,
    save: saveResource,
    onSaved: useOpenCreatedRecord(),
  });
  return (
    <Page title="New place" subtitle="Leave empty whatever you cannot confirm." back={BACK_LINK}>
      <RecordForm state={state} savedText={SAVED_TEXTS.afterPublishing}>
        <ResourceFields isNew />
      </RecordForm>
    </Page>
  );
}

export function ResourceEditPage(): ReactNode {
  return (
    <DraftLoader kind="resource" fetchDraft={fetchResource}>
      {(draft) => <ResourceForm initialDraft={draft} />}
    </DraftLoader>
  );
}

function ResourceForm({ initialDraft }: { initialDraft: ResourceDraft }): ReactNode {
  const state = useRecordForm<ResourceDraft, ResourceValues>({
    initialDraft,
    toValues: toResourceValues,
    save: saveResource,
    reload: () => fetchResource(initialDraft.id),
  });
  const { draft, storedValues } = state;
  const { category, town } = draft.fields;
  return (
    <Page
      title={getResourceName({ name: storedValues.signpostedName, category })}
      subtitle={[CATEGORY_LABELS[category], town].filter(Boolean).join(' · ')}
      back={BACK_LINK}
      actions={
        <LinkButton to={`/editor/offers/new?resource=${draft.id}`} variant="secondary" icon={Tag}>
          Post an offer
        </LinkButton>
      }
    >
      <ResourceNotices draft={draft} />
      <RecordForm
        state={state}
        sourceValues={toFieldValues(draft.sourceFields)}
        savedText={SAVED_TEXTS.afterPublishing}
      >
        <ResourceFields isNew={false} />
        <SourceList draft={draft} />
      </RecordForm>
    </Page>
  );
}
