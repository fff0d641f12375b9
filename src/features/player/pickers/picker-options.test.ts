import { createTestI18n } from '@test/create-test-i18n';

import { listTrackOptions } from './picker-options';

const i18n = createTestI18n({ timeZone: 'UTC' });

test('numbers two tracks that the server describes identically', () => {
  const track = { language: 'eng', label: 'English - SUBRIP' };

  const options = listTrackOptions(
    [
      { ...track, id: '2' },
      { ...track, id: '3' },
    ],
    i18n,
  );

  expect(options.map(({ detail }) => detail)).toEqual(['English - SUBRIP · Track 1', 'English - SUBRIP · Track 2']);
});

test('names a track without a language by its number', () => {
  expect(listTrackOptions([{ id: '7' }], i18n)).toEqual([{ value: '7', label: 'Track 1' }]);
});
