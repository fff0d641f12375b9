import { deburr } from 'es-toolkit/string/deburr';

/** Removes case, accents and punctuation: "Amélie's Café, Part II" becomes "amelies cafe part ii". */
export function normaliseSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\p{P}\p{S}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}
