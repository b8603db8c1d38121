import { suggestedVisit } from './suggestedVisit';

const PREFERRED = ['2027-01-14', '2027-01-12'];

test.each([
  ['before them all', new Date(2027, 0, 6, 20), new Date(2027, 0, 12, 9)],
  ['after 9 on the first', new Date(2027, 0, 12, 10), new Date(2027, 0, 14, 9)],
  ['after them all', new Date(2027, 0, 15), undefined],
])('the visit that is suggested %s', (_when, now, visit) => {
  expect(suggestedVisit(PREFERRED, now)).toEqual(visit);
});
