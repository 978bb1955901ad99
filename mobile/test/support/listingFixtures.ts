import type { GuideEvent } from '@vieiro/common/api/types';
import type { Offer } from '../../src/lib/offers/offerSync';

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'coffee',
    resourceId: 'cafe',
    resourceName: { gl: 'Café Novo' },
    title: { en: 'Free coffee' },
    text: {},
    validFrom: '2027-05-01',
    validTo: '2027-05-31',
    lat: 42.8,
    lng: -7.6,
    updatedAt: '2027-05-01T00:00:00Z',
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<GuideEvent> = {}): GuideEvent {
  return {
    id: 'fair',
    title: { en: 'Cheese fair' },
    description: {},
    kind: 'festival',
    startsAt: '2027-05-19T22:00:00Z',
    endsAt: '2027-05-20T21:59:59Z',
    allDay: true,
    dateConfirmed: true,
    cancelled: false,
    lat: 42.8,
    lng: -7.6,
    town: 'Arzúa',
    stageIds: [],
    updatedAt: '2027-05-10T00:00:00Z',
    ...overrides,
  };
}
