import {clock} from '../../services/native/clock';

test.each([
  {zone: 'Berlin', timezoneOffsetMin: -60, expected: 60},
  {zone: 'Chicago', timezoneOffsetMin: 360, expected: -360},
  {zone: 'UTC', timezoneOffsetMin: 0, expected: 0},
])(
  '$zone is $expected minutes east of UTC',
  ({timezoneOffsetMin, expected}) => {
    jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValueOnce(timezoneOffsetMin);

    expect(clock.getUtcOffsetMin(0)).toBe(expected);
  },
);
