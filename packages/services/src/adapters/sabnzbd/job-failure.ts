import type { DownloadFailure, DownloadFailureCause } from '../../model/download-client';

// SABnzbd translates its messages. Only the help link that ends in "not-complete" is the same in every language.
const CAUSE_PATTERNS: { cause: DownloadFailureCause; pattern: RegExp }[] = [
  { cause: 'diskFull', pattern: /disk (is )?full|no space left/i },
  { cause: 'passwordRequired', pattern: /requires a password|encryption detected/i },
  { cause: 'missingArticles', pattern: /not-complete|not enough repair blocks|not on your server/i },
];

export function parseJobFailure(message: string | undefined): DownloadFailure {
  return { cause: CAUSE_PATTERNS.find(({ pattern }) => pattern.test(message ?? ''))?.cause ?? 'unknown', message };
}
