import type { Availability } from '@media-control/services/model/request-manager';

export interface SeasonOption {
  seasonNumber: number;
  episodeCount?: number;
  availability: Availability;
}

/** Every season that can still be requested is selected, unless the user has switched it off. */
export function listSelectedSeasons(seasons: SeasonOption[], excludedSeasonNumbers: number[]): number[] {
  return seasons
    .filter(
      ({ seasonNumber, availability }) =>
        availability === 'notRequested' && !excludedSeasonNumbers.includes(seasonNumber),
    )
    .map(({ seasonNumber }) => seasonNumber);
}
