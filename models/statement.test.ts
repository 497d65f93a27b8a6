import {getPeriodRange} from './statement';

test.each([
  ['thisWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-09', '2026-12-01', '2026-12-31'],
] as const)(
  '%s on %s runs from %s to %s',
  (period, today, startDate, endDate) => {
    expect(getPeriodRange(period, today)).toEqual({startDate, endDate});
  },
);
