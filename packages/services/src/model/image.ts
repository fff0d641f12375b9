/** Names an image without a host or a credential, so that a cached reference works on every route. */
export type ImageReference =
  /** `path` is relative to the service's base URL and includes the query. */
  | { kind: 'service'; serviceId: string; path: string }
  /** An image on a public host, which receives none of the service's headers. */
  | { kind: 'public'; url: string }
  /** An image in the app's bundle. */
  | { kind: 'bundled'; name: string };
