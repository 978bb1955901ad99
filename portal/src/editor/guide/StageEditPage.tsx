import type { Schemas } from '@vieiro/common/api/types';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { api, readData } from '../../api/client';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { ChoiceInput, NumberInput, TextInput } from '../forms/fields';
import { fillLanguages, parseNumber, toNumberText } from '../forms/formValues';
import { GalleryInput } from '../forms/GalleryInput';
import { LocalizedInput } from '../forms/LocalizedInput';
import { DraftLoader, RecordForm } from '../forms/RecordForm';
import { useRecordForm } from '../forms/useRecordForm';
import { SAVED_TEXTS } from '../labels';

type StageDraft = Schemas['StageDraft'];
type StageValues = ReturnType<typeof toFieldValues> & Pick<StageDraft, 'photos'>;

function toFieldValues(fields: Schemas['StageFields']) {
  return {
    ...fields,
    description: fillLanguages(fields.description),
    officialKm: toNumberText(fields.officialKm),
    officialDurationMin: toNumberText(fields.officialDurationMin),
    difficulty: fields.difficulty ?? ('' as const),
  };
}

function fetchStage(id: string): Promise<StageDraft> {
  return readData(api.GET('/editor/stages/{id}', { params: { path: { id } } }));
}

function saveStage({ photos, ...values }: StageValues, draft: StageDraft): Promise<StageDraft> {
  const fields = {
    ...values,
    officialKm: parseNumber(values.officialKm),
    officialDurationMin: parseNumber(values.officialDurationMin),
    difficulty: values.difficulty || null,
  };
  const body = {
    revision: draft.revision,
    fields,
    photos: isEqual(photos, draft.photos) ? null : photos,
  };
  return readData(api.PUT('/editor/stages/{id}', { params: { path: { id: draft.id } }, body }));
}

export function StageEditPage(): ReactNode {
  return (
    <DraftLoader kind="stage" fetchDraft={fetchStage}>
      {(draft) => <StageForm initialDraft={draft} />}
    </DraftLoader>
  );
}

function StageForm({ initialDraft }: { initialDraft: StageDraft }): ReactNode {
  const state = useRecordForm<StageDraft, StageValues>({
    initialDraft,
    toValues: ({ fields, photos }) => ({ ...toFieldValues(fields), photos }),
    save: saveStage,
    reload: () => fetchStage(initialDraft.id),
  });
  const { id, routeId, fields, sourceFields } = state.draft;
  return (
    <Page
      title={`${fields.fromName} – ${fields.toName}`}
      subtitle={`Stage ${id}`}
      back={{ to: `/editor/stages?route=${routeId}`, label: 'Stages' }}
    >
      <RecordForm
        state={state}
        sourceValues={toFieldValues(sourceFields)}
        savedText={SAVED_TEXTS.afterPublishing}
      >
        <Card title="Texts">
          <div className="columns">
            <TextInput name="fromName" isRequired />
            <TextInput name="toName" isRequired />
          </div>
          <LocalizedInput name="description" rowCount={7} />
        </Card>
        <Card title="Figures">
          <div className="columns">
            <NumberInput name="officialKm" hint="If empty, the measured length is shown." />
            <NumberInput name="officialDurationMin" hint="If empty, an estimate is shown." />
            <ChoiceInput name="difficulty" />
          </div>
        </Card>
        <GalleryInput />
      </RecordForm>
    </Page>
  );
}
