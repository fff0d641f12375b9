import * as fc from 'fast-check';

import { parseReleaseName } from './release-name';

describe('parseReleaseName', () => {
  test.each([
    ['The.Long.Burn.1995.1080p.BluRay.x264-GROUP', { name: 'The Long Burn', year: 1995, resolution: '1080p' }],
    ['The Long Burn (1995) [2160p].mkv', { name: 'The Long Burn', year: 1995, resolution: '2160p' }],
    ['Ringfall.2049.2017.720p.WEB', { name: 'Ringfall 2049', year: 2017, resolution: '720p' }],
    ['1987.1080p.WEB', { name: '1987', resolution: '1080p' }],
    ['Whorl_S02E03E04_HDTV', { name: 'Whorl', seasonNumber: 2, episodeNumber: 3 }],
    ['Whorl.2021.S02.1080p', { name: 'Whorl', year: 2021, seasonNumber: 2, resolution: '1080p' }],
    ['[Group] Iron Vesper - 07 (1080p)', { name: 'Iron Vesper - 07', resolution: '1080p' }],
    ['archlinux-2026.12.01-x86_64.iso', { name: 'archlinux-2026.12.01-x86_64.iso' }],
  ])('reads %s', (releaseName, expectedRelease) => {
    expect(parseReleaseName(releaseName)).toEqual(expectedRelease);
  });

  test('never returns an empty name', async () => {
    const partsArbitrary = fc.array(fc.constantFrom('[a]', '.', ' ', '-', '1080p', 'S01', '2020', '.mkv', 'Whorl'), {
      minLength: 1,
    });

    await fc.assert(
      fc.property(partsArbitrary, (parts) => {
        expect(parseReleaseName(parts.join('')).name).not.toBe('');
      }),
    );
  });
});
