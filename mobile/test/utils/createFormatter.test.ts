import type { Language } from '@vieiro/common/languages';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter, type DistanceUnit } from '@vieiro/common/format/createFormatter';

function buildFormatter(language: Language, unit: DistanceUnit = 'km') {
  return createFormatter(language, unit, createI18n(language).t);
}

it('uses the decimal separator of the language', () => {
  expect(buildFormatter('de').formatDistance(22)).toBe('22,0\u00a0km');
});

it('converts distances to miles', () => {
  expect(buildFormatter('en', 'mi').formatDistance(22)).toBe('13.7\u00a0mi');
});

it('converts elevations to feet when distances are in miles', () => {
  expect(buildFormatter('en', 'mi').formatElevation(420)).toBe('1,378\u00a0ft');
});

it.each([
  [124, '120\u00a0m'],
  [997, '1.0\u00a0km'],
  [27_300, '27\u00a0km'],
])('rounds a proximity of %d m to %s', (distanceM, expected) => {
  expect(buildFormatter('en').formatProximity(distanceM)).toBe(expected);
});

it('pads the minutes of a duration', () => {
  expect(buildFormatter('en').formatDuration(305)).toBe('5\u00a0h\u00a005');
});

it('names weekday and month in Galician', () => {
  expect(buildFormatter('gl').formatDateWithWeekday('2027-05-18')).toBe('martes, 18 de maio');
});
