import { crc32 } from 'node:zlib';

import { deburr } from 'es-toolkit/string/deburr';

/** Reduces `name` to lower-case letters and digits without accents. */
export function normaliseName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function matchesSearchTerm(name: string, searchTerm: string): boolean {
  const normalisedTerm = normaliseName(searchTerm);
  return normalisedTerm !== '' && normaliseName(name).includes(normalisedTerm);
}

export function getSortName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/^(the|an|a) /, '');
}

/** Derives a stable TMDB person id. */
export function getPersonId(name: string): number {
  return crc32(name) % 10_000_000;
}
