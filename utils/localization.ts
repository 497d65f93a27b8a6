import {createInstance} from 'i18next';
import {de} from '../assets/locales/de';
import {en} from '../assets/locales/en';
import {
  LANGUAGES,
  type DeviceLocale,
  type Language,
  type Settings,
} from '../models/settings';
import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const i18n = createInstance();
// With bundled resources and `initAsync: false`, init completes synchronously.
void i18n.init({
  resources: {en: {translation: en}, de: {translation: de}},
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders plain text, and reports/ escapes its own HTML.
  interpolation: {escapeValue: false},
});

/** The translator and the formatters for one language, region and area unit. */
export type Localization = ReturnType<typeof createLocalization>;

export function createLocalization(
  deviceLocale: DeviceLocale,
  {
    language: languageSetting,
    areaUnit,
  }: Pick<Settings, 'language' | 'areaUnit'>,
) {
  const languageCode =
    languageSetting === 'system' ? deviceLocale.languageCode : languageSetting;
  const language: Language =
    LANGUAGES.find(code => code === languageCode) ?? 'en';
  const locale = `${language}-${deviceLocale.countryCode}`;
  const t = i18n.getFixedT(language);

  return {
    t,
    language,
    locale,
    countryCode: deviceLocale.countryCode,
    areaUnit,
    ...createNumberFormatters(locale, areaUnit, t),
    ...createDateFormatters(locale, deviceLocale.uses24HourClock),
  };
}
