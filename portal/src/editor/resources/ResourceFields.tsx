import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import {
  ChoiceInput,
  FlagInput,
  LinesInput,
  MultipleChoiceInput,
  NumberInput,
  TextInput,
} from '../forms/fields';
import { GalleryInput } from '../forms/GalleryInput';
import { LocalizedInput } from '../forms/LocalizedInput';
import { PositionInput } from '../forms/PositionInput';
import { ScheduleInput } from '../forms/ScheduleInput';
import { SeasonInput } from '../forms/SeasonInput';
import type { ResourceValues } from './resourceValues';

const WEBSITE_RULE = {
  value: /^\s*(https?:\/\/\S+)?\s*$/i,
  message: 'Enter an address that starts with https://',
};

export function ResourceFields({ isNew }: { isNew: boolean }): ReactNode {
  const [category, schedule, isReportedClosed] = useWatch<
    ResourceValues,
    ['category', 'schedule', 'reportedClosed']
  >({
    name: ['category', 'schedule', 'reportedClosed'],
  });
  return (
    <>
      <Card title="Name and contact">
        <div className="columns">
          <TextInput
            name="signpostedName"
            isRequired={isNew}
            hint="As on the sign. It is not translated."
          />
          <ChoiceInput name="category" isRequired />
        </div>
        <div className="columns">
          <TextInput name="phones" type="tel" hint="Separate several numbers with commas." />
          <TextInput
            name="website"
            type="url"
            placeholder="https://"
            rules={{ pattern: WEBSITE_RULE }}
          />
        </div>
        <LinesInput
          name="aliases"
          hint="Other spellings that the search should find, one a line."
        />
        <LocalizedInput name="description" rowCount={4} />
      </Card>
      <GalleryInput />
      <Card title="Position">
        <div className="columns">
          <TextInput name="address" />
          <TextInput name="town" />
        </div>
        <PositionInput />
        <FlagInput name="approximatePosition" />
      </Card>
      <Card title="Opening hours">
        <ScheduleInput />
        {schedule.length === 0 && <LocalizedInput name="openingHours" rowCount={2} />}
        <SeasonInput />
      </Card>
      <Card title="Beds and facilities">
        <div className="columns">
          <NumberInput name="bedCount" inputMode="numeric" />
          <NumberInput name="priceEur" />
          <TextInput name="priceDate" type="date" />
        </div>
        <MultipleChoiceInput name="facilities" />
        {category.endsWith('_hostel') && <MultipleChoiceInput name="rules" />}
      </Card>
      <Card title="Status">
        <div>
          <FlagInput name="official" label="Official: in a public network or register" />
          {!isNew && <FlagInput name="isHidden" />}
          <FlagInput name="reportedClosed" label="Reported closed: listed with a warning" />
        </div>
        {isReportedClosed && <TextInput name="closedUntil" type="date" />}
      </Card>
    </>
  );
}
