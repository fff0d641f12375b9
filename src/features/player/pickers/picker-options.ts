import type { MediaTrack } from '@media-control/services/model/playback';

import type { I18n } from '@/i18n/create-i18n';
import { formatLanguage } from '@/i18n/formatters/format-language';
import { joinDetails } from '@/i18n/join-details';
import type { Option } from '@/ui/components/controls/options';

import { BITRATE_OPTIONS_BPS, type Quality, REMOTE_BITRATE_BPS } from '../session/quality';

export const PICKER_NAMES = ['subtitles', 'audio', 'quality', 'speed'] as const;

export type PickerName = (typeof PICKER_NAMES)[number];

const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];
const BITS_PER_MEGABIT = 1_000_000;

/** Tracks that the server describes identically are told apart by their number. */
export function listTrackOptions(tracks: MediaTrack[], { formatMessage, locale }: I18n): Option<string>[] {
  return tracks.map(({ id, label, language }, index) => {
    const trackNumber = formatMessage('player.track', { number: index + 1 });
    if (language === undefined) {
      return { value: id, label: trackNumber, detail: label };
    }
    const isAmbiguous = tracks.some((other) => other.id !== id && other.language === language && other.label === label);
    return {
      value: id,
      label: formatLanguage(language, locale),
      detail: isAmbiguous ? joinDetails([label, trackNumber]) : label,
    };
  });
}

export function listQualityOptions({ formatMessage }: I18n): Option<Quality>[] {
  const formatBitrate = (bitrateBps: number): string =>
    formatMessage('player.bitrate', { megabits: bitrateBps / BITS_PER_MEGABIT });
  return [
    {
      value: 'auto',
      label: formatMessage('player.quality.auto'),
      detail: formatMessage('player.quality.autoDetail', { bitrate: formatBitrate(REMOTE_BITRATE_BPS) }),
    },
    { value: 'original', label: formatMessage('player.quality.original') },
    ...BITRATE_OPTIONS_BPS.map((value) => ({ value, label: formatBitrate(value) })),
  ];
}

export function listRateOptions({ formatMessage }: I18n): Option<number>[] {
  return PLAYBACK_RATES.map((rate) => ({
    value: rate,
    label: formatMessage(rate === 1 ? 'player.normalRate' : 'player.rate', { rate }),
  }));
}
