import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {NativeConfig} from 'react-native-config';
import type {generatePDF} from 'react-native-html-to-pdf';
import type * as Localize from 'react-native-localize';
import {mockFunction} from './mockFunction';

export const buildConfig: NativeConfig = {};

const storedItems = new Map<string, string>();

export const asyncStorage = {
  getItem: mockFunction<AsyncStorage['getItem']>(
    async key => storedItems.get(key) ?? null,
  ),
  setItem: mockFunction<AsyncStorage['setItem']>(async (key, value) => {
    storedItems.set(key, value);
  }),
};

export const localize = {
  getLocales: mockFunction<typeof Localize.getLocales>(() => [
    {languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false},
  ]),
  getCountry: mockFunction<typeof Localize.getCountry>(() => 'GB'),
  getCurrencies: mockFunction<typeof Localize.getCurrencies>(() => [
    'GBP',
    'USD',
  ]),
  uses24HourClock: mockFunction<typeof Localize.uses24HourClock>(() => true),
};

export const htmlToPdf = {generatePDF: mockFunction<typeof generatePDF>()};

beforeEach(() => {
  storedItems.clear();
  buildConfig.MAPBOX_ACCESS_TOKEN = undefined;
});
