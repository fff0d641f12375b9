import { mapValues } from 'es-toolkit/object/mapValues';

import type { Locale } from './locales';

/** One ICU message in every locale. */
export type Translations = Record<Locale, string>;

/** The ICU messages of one locale, by id. */
export type Messages = Record<string, string>;

export type GetMessages = (locale: Locale) => Messages;

/** Infers the message ids of a namespace, and makes a missing translation a type error. */
export function defineMessages<Id extends string>(messages: Record<Id, Translations>): Record<Id, Translations> {
  return messages;
}

export function selectMessages(messages: Record<string, Translations>, locale: Locale): Messages {
  return mapValues(messages, (translations) => translations[locale]);
}
