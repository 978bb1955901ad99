import fc from 'fast-check';
import { addDays, fromMadridTime, getWeekdayIndex, toMadridTime } from '../src/time/madrid';

const madridFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Madrid',
  dateStyle: 'short',
  timeStyle: 'short',
});

it('agrees with the time zone database', () => {
  const timesMs = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(timesMs, (timeMs) => {
      const [date, hour, minute] = madridFormat.format(timeMs).split(/[ :]/);
      const minuteOfDay = Number(hour) * 60 + Number(minute);
      expect(toMadridTime(timeMs)).toEqual({ date, minuteOfDay });
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('moves from 01:59 to 03:00 when summer time starts', () => {
  expect(toMadridTime(Date.parse('2027-03-28T00:59Z')).minuteOfDay).toBe(119);
  expect(toMadridTime(Date.parse('2027-03-28T01:00Z')).minuteOfDay).toBe(180);
});

it('converts a summer wall-clock time to an instant', () => {
  const expectedMs = Date.parse('2027-05-17T22:30Z');
  expect(fromMadridTime({ date: '2027-05-18', minuteOfDay: 30 })).toBe(expectedMs);
});

it('adds days across a month end', () => {
  expect(addDays('2027-02-27', 2)).toBe('2027-03-01');
});

it('numbers Sunday 6', () => {
  expect(getWeekdayIndex('2027-02-07')).toBe(6);
});
