import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Refusal, Unreachable } from '@domain/refusal';
import * as en from './en';
import * as id from './id';

export type Words = typeof en;
export type WordKey = ParseKeys;
export type Translate = TFunction;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
  }
}

export const LANGUAGES = { id: 'Bahasa Indonesia', en: 'English' };
export type Language = keyof typeof LANGUAGES;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, id: { translation: { ...id } satisfies Words } },
  lng: getLocales()[0].languageCode === 'en' ? 'en' : 'id',
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const useT = () => useTranslation().t;
export const useLanguage = () => useTranslation().i18n.language as Language;

/** Each area words its own `refusals` and `invalid` input, by code. */
function wordFor(t: Translate, group: 'refusals' | 'invalid', code: string) {
  const keys = Object.keys(en).map((area) => `${area}.${group}.${code}`);
  const key = keys.find((candidate) => i18n.exists(candidate)) ?? `common.${group}.unknown`;
  return t(key as 'common.refusals.unknown');
}

export const describeRefusal = (t: Translate, code: string) => wordFor(t, 'refusals', code);
export const describeInvalid = (t: Translate, code: string) => wordFor(t, 'invalid', code);

export function describeError(t: Translate, error: unknown) {
  if (error instanceof Refusal) return describeRefusal(t, error.code);
  return t(error instanceof Unreachable ? 'common.unreachable' : 'common.unexpected');
}
