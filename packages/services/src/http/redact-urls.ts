/** Matches a URL from the end of its scheme, and captures the host and port. */
const URL_PATTERN = /:\/\/(?:[^\s/?#]*@)?([^\s/?#]*)\S*/g;
const MAGNET_LINK_PATTERN = /magnet:\?\S*/gi;

/**
 * Cuts each URL in a server's `text` down to its origin, before the text is stored or logged. The query can contain an
 * indexer's API key, the path a tracker's passkey, and the userinfo a password.
 */
export function redactUrls(text: string): string {
  return text.replace(MAGNET_LINK_PATTERN, 'magnet:').replace(URL_PATTERN, '://$1');
}
