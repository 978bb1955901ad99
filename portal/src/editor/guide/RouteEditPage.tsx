import type { Schemas } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import { Footprints } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { FlagInput, TextInput } from '../forms/fields';
import { fillLanguages } from '../forms/formValues';
import { LocalizedInput } from '../forms/LocalizedInput';
import { DraftLoader, RecordForm } from '../forms/RecordForm';
import { useRecordForm } from '../forms/useRecordForm';
import { SAVED_TEXTS } from '../labels';

type RouteDraft = Schemas['RouteDraft'];
type RouteValues = Schemas['RouteFields'];

function toRouteValues(fields: Schemas['RouteFields']): RouteValues {
  return {
    ...fields,
    name: fillLanguages(fields.name),
    description: fillLanguages(fields.description),
    notes: fillLanguages(fields.notes),
    color: fields.color.toLowerCase(),
  };
}

function fetchRoute(id: string): Promise<RouteDraft> {
  return readData(api.GET('/editor/routes/{id}', { params: { path: { id } } }));
}

function saveRoute(
  values: RouteValues,
  { id, revision, sourceFields }: RouteDraft,
): Promise<RouteDraft> {
  // A colour input reports lower case, which must not count as a correction of the catalog's.
  const color =
    values.color === sourceFields.color.toLowerCase() ? sourceFields.color : values.color;
  return readData(
    api.PUT('/editor/routes/{id}', {
      params: { path: { id } },
      body: { revision, fields: { ...values, color } },
    }),
  );
}

export function RouteEditPage(): ReactNode {
  return (
    <DraftLoader kind="route" fetchDraft={fetchRoute}>
      {(draft) => <RouteForm initialDraft={draft} />}
    </DraftLoader>
  );
}

function RouteForm({ initialDraft }: { initialDraft: RouteDraft }): ReactNode {
  const state = useRecordForm({
    initialDraft,
    toValues: (draft) => toRouteValues(draft.fields),
    save: saveRoute,
    reload: () => fetchRoute(initialDraft.id),
  });
  const { id, fields, sourceFields } = state.draft;
  return (
    <Page
      title={localizeText(fields.name, 'en')}
      back={{ to: '/editor/routes', label: 'Routes' }}
      actions={
        <LinkButton to={`/editor/stages?route=${id}`} variant="secondary" icon={Footprints}>
          Its stages
        </LinkButton>
      }
    >
      <RecordForm
        state={state}
        sourceValues={toRouteValues(sourceFields)}
        savedText={SAVED_TEXTS.afterPublishing}
      >
        <Card title="Texts">
          <LocalizedInput name="name" isTitle />
          <LocalizedInput name="description" />
          <LocalizedInput name="notes" />
        </Card>
        <Card title="Display">
          <div className="columns">
            <TextInput name="color" type="color" hint="Of its line on the map." />
            <div>
              <FlagInput name="official" label="An official route" />
              <FlagInput name="reversible" />
            </div>
          </div>
        </Card>
      </RecordForm>
    </Page>
  );
}
