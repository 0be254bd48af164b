import * as v from 'valibot';

import { buildSessionDetail } from '@test/buildClub';

import { getEndsAt, getNewSessionValues, sessionFormSchema } from './sessionForm';

test('an end time before the start time falls on the next day', () => {
  const endsAt = getEndsAt(new Date(2027, 0, 19, 22), new Date(2020, 5, 1, 0, 30));

  expect(endsAt).toEqual(new Date(2027, 0, 20, 0, 30));
});

test('an end time equal to the start time is invalid', () => {
  const values = getNewSessionValues(4, undefined, new Date());

  const { issues } = v.safeParse(sessionFormSchema, {
    ...values,
    venue: 'Hall',
    endTime: values.startsAt,
  });

  expect(issues?.map((issue) => v.getDotPath(issue))).toEqual(['endTime']);
});

test('a first session starts on the next evening', () => {
  const { startsAt } = getNewSessionValues(4, undefined, new Date(2027, 0, 19, 20));

  expect(startsAt).toEqual(new Date(2027, 0, 20, 19));
});

test("a later session takes the next occurrence of the previous one's weekday and time", () => {
  const previousSession = buildSessionDetail({
    startsAt: new Date(2027, 0, 5, 18, 30).toISOString(),
  });

  const { startsAt } = getNewSessionValues(4, previousSession, new Date(2027, 3, 1));

  expect(startsAt).toEqual(new Date(2027, 3, 6, 18, 30));
});
