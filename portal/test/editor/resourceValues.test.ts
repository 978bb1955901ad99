import { expect, it } from 'vitest';
import {
  buildResourceChanges,
  toResourceValues,
  type ResourceDraft,
  type ResourceValues,
} from '../../src/editor/resources/resourceValues';

const SOURCE_FIELDS: ResourceDraft['fields'] = {
  category: 'cafe',
  lat: 42.8,
  lng: -7.6,
  name: { es: 'Café Alba' },
  facilities: ['wifi', 'terrace'],
  schedule: [{ days: [0], intervals: [{ startMin: 0, endMin: 1440 }] }],
};

function buildChanges(edits: Partial<ResourceValues>, corrections = {}) {
  const draft: ResourceDraft = {
    id: 'cafe-alba',
    revision: 1,
    status: 'visible',
    isHidden: false,
    fields: { ...SOURCE_FIELDS, ...corrections },
    sourceFields: SOURCE_FIELDS,
    sources: [],
    photos: [],
  };
  return buildResourceChanges({ ...toResourceValues(draft), ...edits }, draft);
}

it('sends nothing for an untouched form', () => {
  expect(buildChanges({})).toEqual({});
});

it('reads a price with a decimal comma', () => {
  expect(buildChanges({ priceEur: '12,50' })).toEqual({ priceEur: 12.5 });
});

it('keeps a corrected name in the language of its source', () => {
  expect(buildChanges({ signpostedName: 'Bar Alba' })).toEqual({ name: { es: 'Bar Alba' } });
});

it('sends a restored list in the order of its source', () => {
  expect(buildChanges({ facilities: ['terrace', 'wifi'] }, { facilities: ['pool'] })).toEqual({
    facilities: ['wifi', 'terrace'],
  });
});
