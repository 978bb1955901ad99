import fc from 'fast-check';
import { listWeekHours, type Availability } from '../../src/schedule/openingHours';
import { createOpenPredicate, getResourceStatus } from '../../src/schedule/status';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function buildRule(days: number[], ...hourRanges: [number, number][]) {
  return {
    days,
    intervals: hourRanges.map(([start, end]) => ({ startMin: start * 60, endMin: end * 60 })),
  };
}

function getStatusAt(availability: Availability, isoTime: string, publicHolidays: string[] = []) {
  return getResourceStatus(availability, Date.parse(isoTime), publicHolidays);
}

const SHOP = { schedule: [buildRule([0, 1, 2, 3, 4, 5], [9, 14], [17, 20]), buildRule([6, 7])] };
const HOSTEL = { schedule: [buildRule(EVERY_DAY, [13, 22])] };
const FRIDAY_BAR = { schedule: [buildRule([4], [20, 27])] };
const WINTER_OFF = {
  schedule: [{ ...buildRule(EVERY_DAY), season: { start: '11-01', end: '03-31' } }],
};

it('gives the afternoon opening during the lunch break', () => {
  expect(getStatusAt(SHOP, '2027-05-22T15:00+02:00')).toEqual({
    kind: 'closed',
    opensAt: { date: '2027-05-22', minuteOfDay: 1020, dayOffset: 0 },
  });
});

it('gives the closing time of the current interval', () => {
  expect(getStatusAt(SHOP, '2027-05-22T09:00+02:00')).toEqual({
    kind: 'open',
    closesAt: { date: '2027-05-22', minuteOfDay: 840, dayOffset: 0 },
  });
});

it('skips a closed Sunday when looking for the next opening', () => {
  expect(getStatusAt(SHOP, '2027-05-22T20:00+02:00')).toEqual({
    kind: 'closed',
    opensAt: { date: '2027-05-24', minuteOfDay: 540, dayOffset: 2 },
  });
});

it('applies the holiday rule on a public holiday', () => {
  expect(getStatusAt(SHOP, '2027-05-17T10:00+02:00', ['2027-05-17']).kind).toBe('closed');
});

it('keeps the weekday hours on a holiday when no rule names holidays', () => {
  expect(getStatusAt(HOSTEL, '2027-05-17T14:00+02:00', ['2027-05-17']).kind).toBe('open');
});

it('closes by the time in Madrid when the phone shows the time in Lisbon', () => {
  expect(getStatusAt(HOSTEL, '2027-05-18T21:30+01:00').kind).toBe('closed');
});

it('stays open after midnight in an interval of the day before', () => {
  expect(getStatusAt(FRIDAY_BAR, '2027-05-22T01:00+02:00')).toEqual({
    kind: 'open',
    closesAt: { date: '2027-05-22', minuteOfDay: 180, dayOffset: 0 },
  });
});

it('gives the same weekday of next week for a place that opens once a week', () => {
  const market = { schedule: [buildRule([4], [9, 14])] };
  expect(getStatusAt(market, '2027-05-21T15:00+02:00')).toMatchObject({
    opensAt: { date: '2027-05-28' },
  });
});

it('has no closing time when open around the clock', () => {
  const availability = { schedule: [buildRule(EVERY_DAY, [0, 24])] };
  expect(getStatusAt(availability, '2027-05-18T23:59+02:00')).toEqual({
    kind: 'open',
    closesAt: null,
  });
});

it('is closed in the months that the hours mark as off', () => {
  expect(getStatusAt(WINTER_OFF, '2027-02-10T12:00+01:00')).toEqual({
    kind: 'outOfSeason',
    reopensOn: '2027-04-01',
  });
});

it('is unknown in the other months when only closed months are known', () => {
  expect(getStatusAt(WINTER_OFF, '2027-06-10T12:00+02:00')).toEqual({ kind: 'unknown' });
});

it('reopens next year after the last evening of the season', () => {
  const availability = { ...HOSTEL, season: { start: '03-01', end: '10-31' } };
  expect(getStatusAt(availability, '2027-10-31T22:30+01:00')).toEqual({
    kind: 'outOfSeason',
    reopensOn: '2028-03-01',
  });
});

it('is unknown in season when only the season is known', () => {
  const availability = { season: { start: '03-01', end: '10-31' } };
  expect(getStatusAt(availability, '2027-06-10T12:00+02:00')).toEqual({ kind: 'unknown' });
});

it('puts a report of closure before the hours', () => {
  expect(getStatusAt({ ...HOSTEL, reportedClosed: true }, '2027-05-18T14:00+02:00')).toEqual({
    kind: 'reportedClosed',
  });
});

it('lists the week from the given day on', () => {
  const days = listWeekHours(SHOP, '2027-05-22', []);
  expect(days.map(({ intervals }) => intervals?.length)).toEqual([2, 0, 2, 2, 2, 2, 2]);
});

it('counts as open exactly the instants whose status is open', () => {
  const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(
      fc.constantFrom<Availability>(SHOP, HOSTEL, FRIDAY_BAR, WINTER_OFF, {}),
      instants,
      (availability, timeMs) => {
        const isOpen = getResourceStatus(availability, timeMs, []).kind === 'open';
        expect(createOpenPredicate(timeMs, [])(availability)).toBe(isOpen);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
