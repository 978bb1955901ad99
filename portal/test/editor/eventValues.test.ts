import { expect, it } from 'vitest';
import { toEventFields, toEventValues, toFieldValues } from '../../src/editor/events/eventValues';

it('spans the whole Madrid day for an all-day event on which the clocks change', () => {
  const dates = { startDate: '2027-03-28', endDate: '2027-03-28', allDay: true };
  expect(toEventFields({ ...toEventValues(null), ...dates })).toMatchObject({
    startsAt: '2027-03-27T23:00:00.000Z',
    endsAt: '2027-03-28T21:59:59.000Z',
  });
});

it('shows a stored start in Madrid time', () => {
  expect(toFieldValues({ startsAt: '2027-07-24T22:30:00Z' })).toMatchObject({
    startDate: '2027-07-25',
    startTime: '00:30',
  });
});
