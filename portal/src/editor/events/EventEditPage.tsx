import type { Schemas } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { api, readData } from '../../api/client';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ChoiceInput, FlagInput, TextInput } from '../forms/fields';
import { LocalizedInput } from '../forms/LocalizedInput';
import { PositionInput } from '../forms/PositionInput';
import { DraftLoader, RecordForm, useOpenCreatedRecord } from '../forms/RecordForm';
import { ResourceInput } from '../forms/ResourceInput';
import { useRecordForm } from '../forms/useRecordForm';
import { SAVED_TEXTS } from '../labels';
import {
  toEventFields,
  toEventValues,
  toFieldValues,
  type EventDraft,
  type EventValues,
} from './eventValues';

const BACK_LINK = { to: '/editor/events', label: 'Events' };

function fetchEvent(id: string): Promise<EventDraft> {
  return readData(api.GET('/editor/events/{id}', { params: { path: { id } } }));
}

function saveEvent(values: EventValues, draft: EventDraft | null): Promise<EventDraft> {
  const fields = toEventFields(values);
  if (!draft) return readData(api.POST('/editor/events', { body: fields }));
  return readData(
    api.PUT('/editor/events/{id}', {
      params: { path: { id: draft.id } },
      body: { revision: draft.revision, fields },
    }),
  );
}

export function EventCreatePage(): ReactNode {
  const state = useRecordForm<EventDraft | null, EventValues>({
    initialDraft: null,
    toValues: toEventValues,
    save: saveEvent,
    onSaved: useOpenCreatedRecord(),
  });
  return (
    <Page title="New event" back={BACK_LINK}>
      <RecordForm state={state} savedText={SAVED_TEXTS.immediately}>
        <EventFields isNew />
      </RecordForm>
    </Page>
  );
}

export function EventEditPage(): ReactNode {
  return (
    <DraftLoader kind="event" fetchDraft={fetchEvent}>
      {(draft) => <EventForm initialDraft={draft} />}
    </DraftLoader>
  );
}

function EventForm({ initialDraft }: { initialDraft: EventDraft }): ReactNode {
  const state = useRecordForm<EventDraft, EventValues>({
    initialDraft,
    toValues: toEventValues,
    save: saveEvent,
    reload: () => fetchEvent(initialDraft.id),
  });
  const { fields, sourceFields } = state.draft;
  return (
    <Page title={localizeText(fields.title, 'en')} subtitle={fields.town} back={BACK_LINK}>
      {fields.cancelled && (
        <Notice tone="warning">This event is cancelled, so the app no longer lists it.</Notice>
      )}
      {!fields.cancelled && !fields.dateConfirmed && (
        <Notice>
          The app marks this date as unconfirmed. Check it with the organiser, then tick “The date
          is confirmed”.
        </Notice>
      )}
      <RecordForm
        state={state}
        sourceValues={sourceFields && toFieldValues(sourceFields)}
        savedText={SAVED_TEXTS.immediately}
      >
        <EventFields isNew={false} />
      </RecordForm>
    </Page>
  );
}

function EventFields({ isNew }: { isNew: boolean }): ReactNode {
  const { getValues, setValue } = useFormContext<EventValues>();
  const isAllDay = useWatch<EventValues, 'allDay'>({ name: 'allDay' });

  function validateEnd(): string | true {
    const { startDate, startTime, endDate, endTime } = getValues();
    const isOrdered = isAllDay ? endDate >= startDate : endDate + endTime >= startDate + startTime;
    return isOrdered || 'The end is before the start.';
  }

  function copyVenuePosition({ lat, lng, town }: Schemas['ResourceSummary']): void {
    setValue('lat', String(lat), { shouldValidate: true });
    setValue('lng', String(lng), { shouldValidate: true });
    if (town) setValue('town', town, { shouldValidate: true });
  }

  return (
    <>
      <Card title="What">
        <LocalizedInput name="title" isTitle />
        <ChoiceInput name="kind" isRequired />
        <LocalizedInput name="description" rowCount={3} />
      </Card>
      <Card title="When">
        <div className="columns">
          <TextInput name="startDate" type="date" isRequired />
          <TextInput name="endDate" type="date" isRequired rules={{ validate: validateEnd }} />
        </div>
        {!isAllDay && (
          <div className="columns">
            <TextInput name="startTime" type="time" isRequired hint="Local time in Galicia." />
            <TextInput name="endTime" type="time" isRequired />
          </div>
        )}
        <div className="columns">
          <FlagInput name="allDay" />
          <FlagInput name="dateConfirmed" />
          {!isNew && <FlagInput name="cancelled" />}
        </div>
      </Card>
      <Card title="Where">
        <div className="columns">
          <ResourceInput label="Venue (optional)" onSelect={copyVenuePosition} />
          <TextInput name="town" isRequired />
        </div>
        <PositionInput />
      </Card>
    </>
  );
}
