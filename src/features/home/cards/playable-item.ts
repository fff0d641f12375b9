import type { PlayableItem } from '@media-control/services/model/media-server';
import type { MediaType } from '@media-control/services/model/title';
import type { Href } from 'expo-router';

import { formatItemNumber } from '@/features/titles/format-item-number';
import { getTitleHref } from '@/features/titles/title-link';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';

/** A longer episode name would push the remaining time off the card. */
const MAX_EPISODE_NAME_LENGTH = 12;

export function getMediaType({ episode }: PlayableItem): MediaType {
  return episode ? 'tv' : 'movie';
}

export function getPlayableItemHref(item: PlayableItem): Href {
  return getTitleHref({ mediaType: getMediaType(item), serviceId: item.serviceId, itemId: item.titleItemId });
}

/** From 0 to 1. Undefined when the item has not been started or its duration is unknown. */
export function getWatchProgress({ positionSec, durationSec }: PlayableItem): number | undefined {
  return positionSec > 0 && durationSec ? Math.min(positionSec / durationSec, 1) : undefined;
}

function formatRemainingTime({ positionSec, durationSec }: PlayableItem, i18n: I18n): string | undefined {
  if (!durationSec) {
    return undefined;
  }
  return positionSec > 0 ? i18n.formatTimeLeft(durationSec - positionSec) : i18n.formatDuration(durationSec);
}

/** "S2 E3 · Nightside · 21 min left" */
export function formatPlayableDetails(item: PlayableItem, i18n: I18n): string {
  const itemNumber = formatItemNumber(item, i18n);
  const episodeName = item.episode?.name ?? '';
  const isNameShown = itemNumber === undefined || episodeName.length <= MAX_EPISODE_NAME_LENGTH;
  return joinDetails([itemNumber, isNameShown ? episodeName : undefined, formatRemainingTime(item, i18n)]);
}
