import { findNextReview } from './schedule';

const START_DATE = '2027-01-04';

function findReview(date, plan = { reviewCount: 0, phaseStartDate: START_DATE }) {
  return findNextReview({ startDate: START_DATE, plan, date });
}

test('the first review is not due on the last day of week 5', () => {
  expect(findReview('2027-02-07')).toEqual({
    week: 6,
    dueDate: '2027-02-08',
    isDue: false,
    isFinal: false,
  });
});

test.each([
  { week: 6, reviewCount: 0, phaseStartDate: START_DATE, dueDate: '2027-02-08' },
  { week: 12, reviewCount: 1, phaseStartDate: '2027-02-08', dueDate: '2027-03-22' },
  { week: 18, reviewCount: 2, phaseStartDate: '2027-03-22', dueDate: '2027-05-03' },
  { week: 24, reviewCount: 3, phaseStartDate: '2027-05-03', dueDate: '2027-06-14' },
])('the week $week review is due on the first day of its week', ({ week, dueDate, ...plan }) => {
  expect(findReview(dueDate, plan)).toEqual({ week, dueDate, isDue: true, isFinal: week === 24 });
});

test('only the oldest of several overdue reviews is offered', () => {
  expect(findReview('2027-07-01')).toMatchObject({ week: 6, isDue: true });
});

test('an overdue review is due a week after the previous confirmation', () => {
  const review = findReview('2027-07-01', { reviewCount: 1, phaseStartDate: '2027-07-01' });

  expect(review).toMatchObject({ week: 12, dueDate: '2027-07-08', isDue: false });
});

test('no review follows the fourth', () => {
  expect(findReview('2028-01-01', { reviewCount: 4, phaseStartDate: '2027-06-14' })).toBeNull();
});
