import type { DateFormat } from '@/lib/date/dateFormat';
import type { Language } from '@/lib/settings/settings';
import { type Dictionary, en } from './en';
import { es } from './es';
import { createFormatter } from './formatter';

const DICTIONARIES: Record<Language, Dictionary> = { en, es };

export type I18n = ReturnType<typeof createI18n>;

/** `t` is the dictionary itself, so a missing key or argument fails the type check. */
export function createI18n(language: Language, dateFormat: DateFormat) {
  const t = DICTIONARIES[language];
  return { t, language, dateFormat, ...createFormatter(t, dateFormat) };
}
