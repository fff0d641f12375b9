import { requireValue } from '../errors';

export interface Language {
  /** The English name, which a release has. */
  name: string;
  /** The ISO 639-2 code, which a file's streams have. */
  streamCode: string;
}

const LANGUAGES: Record<string, Language> = {
  de: { name: 'German', streamCode: 'ger' },
  en: { name: 'English', streamCode: 'eng' },
  es: { name: 'Spanish', streamCode: 'spa' },
  fr: { name: 'French', streamCode: 'fre' },
  it: { name: 'Italian', streamCode: 'ita' },
  ja: { name: 'Japanese', streamCode: 'jpn' },
  ko: { name: 'Korean', streamCode: 'kor' },
};

/** `code` is an ISO 639-1 code. */
export function getLanguage(code: string): Language {
  return requireValue(LANGUAGES[code], `Language "${code}"`);
}
