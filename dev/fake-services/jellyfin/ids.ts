export const SERVER_ID = '8c2f5e1a7b9d4c36a0e4d5f6b7c81923';

const ID_PREFIXES = { user: 'a1', video: 'b2', series: 'c3', season: 'd4', person: 'e5', session: 'f6' };

/** Formats a stable GUID of 32 hexadecimal digits without hyphens. */
export function formatId(kind: keyof typeof ID_PREFIXES, numericId: number): string {
  return ID_PREFIXES[kind] + String(numericId).padStart(30, '0');
}
