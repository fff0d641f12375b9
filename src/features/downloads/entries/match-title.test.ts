import type { Title } from '@media-control/services/model/title';
import { parseReleaseName } from '@media-control/services/rules/release-name';

import { matchTitle } from './match-title';

describe('matchTitle', () => {
  const original: Title = { mediaType: 'movie', name: 'Whorl', year: 1980, genres: [] };
  const remake: Title = { ...original, year: 2020 };
  const series: Title = { ...remake, mediaType: 'tv' };

  test.each([
    ['Whorl.2020.1080p', remake],
    ['Whorl.S01E01.1080p', series],
    ['Whorl.1999.1080p', undefined],
    ['Whorl.1080p', undefined],
  ])('matches %s to %j', (releaseName, expectedTitle) => {
    expect(matchTitle(parseReleaseName(releaseName), [original, remake, series])).toBe(expectedTitle);
  });
});
