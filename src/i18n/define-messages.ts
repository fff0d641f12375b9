import type { Locale } from './locales';

/** One ICU message in every locale. */
export type Translations = Record<Locale, string>;

/** Infers the message ids of a namespace, and makes a missing translation a type error. */
export function defineMessages<Id extends string>(messages: Record<Id, Translations>): Record<Id, Translations> {
  return messages;
}
