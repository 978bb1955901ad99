import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { UnpublishedNotice } from '../components/UnpublishedNotice';
import { TextInput } from '../forms/fields';
import { LocalizedInput } from '../forms/LocalizedInput';
import { ResourceInput } from '../forms/ResourceInput';
import type { OfferValues } from './OfferEditPage';

export function OfferFields(): ReactNode {
  const { getValues } = useFormContext<OfferValues>();
  const business = useWatch<OfferValues, 'resource'>({ name: 'resource' });

  function validateLastDay(validTo: string): string | true {
    return validTo >= getValues('validFrom') || 'The last day is before the first.';
  }

  return (
    <Card>
      <ResourceInput label="Business" isRequired />
      {business && (
        <UnpublishedNotice resourceId={business.id}>
          Pilgrims see its offers only once it is.
        </UnpublishedNotice>
      )}
      <LocalizedInput name="title" isTitle />
      <LocalizedInput name="text" rowCount={3} />
      <div className="columns">
        <TextInput name="validFrom" type="date" isRequired />
        <TextInput name="validTo" type="date" isRequired rules={{ validate: validateLastDay }} />
      </div>
    </Card>
  );
}
