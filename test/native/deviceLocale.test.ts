import './mockNativeLibraries';
import {getDeviceLocale} from '../../services/native/deviceLocale';
import {localize} from './mocks/device';

test("uses the device's region, not that of its language", () => {
  expect(getDeviceLocale()).toEqual({
    languageCode: 'en',
    countryCode: 'GB',
    currencyCode: 'GBP',
    uses24HourClock: true,
  });
});

test('reports a region without a currency', () => {
  localize.getCurrencies.mockReturnValue([]);

  expect(getDeviceLocale().currencyCode).toBeNull();
});
