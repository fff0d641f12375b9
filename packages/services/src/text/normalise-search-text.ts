import { deburr } from 'es-toolkit/string/deburr';

// `deburr` loops over every character in JavaScript, so it gets only those outside printable ASCII.
// It decomposes only Latin letters by itself.
const NON_ASCII_PATTERN = /[^ -~]+/g;

/** Removes case, accents and punctuation: "Amélie's Café, Part II" becomes "amelies cafe part ii". */
export function normaliseSearchText(text: string): string {
  return text
    .replace(NON_ASCII_PATTERN, (characters) => deburr(characters.normalize('NFD')))
    .toLowerCase()
    .replace(/[\p{P}\p{S}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}
