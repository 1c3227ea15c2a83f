import { isSameScheduledSession, listScheduledSessions, listWeekSessions } from './schedule';

const profile = { startDate: '2027-01-08', walkSubstitutions: [] };

test.each([1, 24, 30])('week %i has a daily release and six other sessions', (week) => {
  const sessionTypes = listWeekSessions(profile, week).map(({ sessionType }) => sessionType);

  expect(sessionTypes.join(' ')).toBe(
    'release walk release strength release posture release incline release strength release row release',
  );
});

test('a programme week starts on the weekday of startDate', () => {
  const dates = listWeekSessions(profile, 2).map(({ scheduledDate }) => scheduledDate);

  expect([dates[0], dates.at(-1)]).toEqual(['2027-01-15', '2027-01-21']);
});

test('a walk replaces a substituted type', () => {
  const [, entry] = listScheduledSessions({ ...profile, walkSubstitutions: ['row'] }, '2027-01-13');

  expect(entry).toEqual({ scheduledDate: '2027-01-13', sessionType: 'walk', plannedType: 'row' });
});

test.each([
  ['row', '2027-01-13', true],
  ['walk', '2027-01-13', true],
  ['release', '2027-01-13', false],
  ['row', '2027-01-20', false],
])(
  'matching a %s log of %s to rowing on 2027-01-13 is %s',
  (sessionType, scheduledDate, expected) => {
    const entry = { sessionType: 'row', scheduledDate: '2027-01-13' };

    expect(isSameScheduledSession(entry, { sessionType, scheduledDate })).toBe(expected);
  },
);
