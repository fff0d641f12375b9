const URL_PATTERN = /\b([a-z]{2,8}:\/\/)(?:[^\s/?#]*@)?([^\s/?#]*)\S*/gi;
const MAGNET_LINK_PATTERN = /\bmagnet:\?\S*/gi;

/**
 * Cuts each URL in a server's `text` down to its origin, before the text is stored or logged. The query can contain an
 * indexer's API key, the path a tracker's passkey, and the userinfo a password.
 */
export function redactUrls(text: string): string {
  return text.replace(MAGNET_LINK_PATTERN, 'magnet:').replace(URL_PATTERN, '$1$2');
}
