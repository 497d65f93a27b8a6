import {z} from 'zod';
import {AREA_UNITS} from './area';
import {MAX_NAME_LENGTH, timestampSchema} from './entity';
import {CURRENCIES} from './price';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MAX_ADDRESS_LENGTH = 200;

/** Countries whose farms state areas in acres. */
const ACRE_COUNTRY_CODES = ['US', 'CA'];

export interface DeviceLocale {
  /** ISO 639-1, such as 'de'. */
  languageCode: string;
  /** ISO 3166-1 alpha-2, such as 'AT'. */
  countryCode: string;
  /** ISO 4217, such as 'EUR'. */
  currencyCode: string | null;
  uses24HourClock: boolean;
}

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  areaUnit: z.enum(AREA_UNITS),
  currency: z.enum(CURRENCIES),
  keepScreenAwake: z.boolean(),
  mapStyle: z.enum(['satellite', 'grid']),
  businessName: z.string().max(MAX_NAME_LENGTH),
  businessAddress: z.string().max(MAX_ADDRESS_LENGTH),
  lastBackupAt: timestampSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(locale: DeviceLocale): Settings {
  return {
    hasCompletedOnboarding: false,
    language: 'system',
    theme: 'system',
    areaUnit: ACRE_COUNTRY_CODES.includes(locale.countryCode)
      ? 'acre'
      : 'hectare',
    currency: CURRENCIES.find(code => code === locale.currencyCode) ?? 'EUR',
    keepScreenAwake: true,
    mapStyle: 'satellite',
    businessName: '',
    businessAddress: '',
    lastBackupAt: null,
  };
}
