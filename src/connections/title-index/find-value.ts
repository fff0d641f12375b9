/** Returns `key` of the first of `sources` that defines it. */
export function findValue<Source, Key extends keyof Source>(sources: Source[], key: Key): Source[Key] | undefined {
  return sources.find((source) => source[key] !== undefined)?.[key];
}
