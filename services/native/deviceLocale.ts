import {
  getCountry,
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import type {DeviceLocale} from '../../models/settings';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageCode: getLocales()[0]?.languageCode ?? 'en',
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0] ?? null,
    uses24HourClock: uses24HourClock(),
  };
}
