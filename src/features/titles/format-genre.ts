import type { FormatMessage } from '@/i18n/catalog';
import { genreMessages } from '@/i18n/messages/genres';

const GENRE_MESSAGE_IDS = Object.keys(genreMessages) as (keyof typeof genreMessages)[];

/** Translates a standard English genre name, which is all that Radarr and Sonarr report. Any other `name` is unchanged. */
export function formatGenre(name: string, formatMessage: FormatMessage): string {
  const messageId = GENRE_MESSAGE_IDS.find((id) => genreMessages[id].en === name);
  return messageId ? formatMessage(messageId) : name;
}
