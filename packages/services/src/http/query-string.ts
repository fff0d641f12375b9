type QueryValue = string | number | boolean;

/** An array repeats its parameter; `undefined` omits it. */
export type QueryParameters = Record<string, QueryValue | readonly QueryValue[] | undefined>;

// Seerr answers 400 to "+" for a space and to a raw !'()*, which URLSearchParams and encodeURIComponent produce.
function encodeComponent(value: QueryValue): string {
  return encodeURIComponent(value).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Encodes `parameters` as RFC 3986 requires, for a query or a form body. */
export function encodeParameters(parameters: QueryParameters): string {
  return Object.entries(parameters)
    .flatMap(([name, values = []]) =>
      [values].flat().map((value) => `${encodeComponent(name)}=${encodeComponent(value)}`),
    )
    .join('&');
}

export function appendQuery(path: string, parameters: QueryParameters = {}): string {
  const query = encodeParameters(parameters);
  const separator = path.includes('?') ? '&' : '?';
  return query === '' ? path : path + separator + query;
}
