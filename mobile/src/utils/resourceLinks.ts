import type { Resource } from '@vieiro/common/api/types';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import type { DeviceInfo } from '../native/services';

const SPANISH_PHONE = /^\+34(\d{3})(\d{3})(\d{3})$/;

export function listPhones({
  phone,
  otherPhones,
}: Pick<Resource, 'phone' | 'otherPhones'>): string[] {
  return [...(phone ? [phone] : []), ...(otherPhones ?? [])];
}

/** `phone` is E.164 or a short number. The country code stays, for pilgrims with a foreign SIM. */
export function formatPhone(phone: string): string {
  return phone.replace(SPANISH_PHONE, '+34 $1 $2 $3');
}

export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}

/** Android's geo scheme lets the pilgrim pick any installed map app, offline ones included. */
export function buildDirectionsUrl(
  { lat, lng }: Coordinate,
  platform: DeviceInfo['platform'],
): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

/** Content never opens another scheme than http or https. */
export function buildWebsiteUrl(website: string): string {
  return /^https?:\/\//i.test(website) ? website : `https://${website}`;
}

export function formatWebsite(website: string): string {
  return website.replace(/^(https?:\/\/)?(www\.)?/i, '').replace(/[/?#].*$/, '');
}
