import { readFile } from 'node:fs/promises';

import { readSampleArtwork } from './sample-artwork';

test.each([
  ['w342/sample-poster-ringfall.webp', 'assets/sample/posters/ringfall.webp'],
  ['original/sample-backdrop-the-gilt.webp', 'assets/sample/backdrops/the-gilt.webp'],
])('answers %s with %s', async (imagePath, expectedFile) => {
  const response = await readSampleArtwork(`https://image.tmdb.org/t/p/${imagePath}`);

  expect(await response?.text()).toBe(await readFile(expectedFile, 'utf8'));
});

test('leaves a real TMDB image to the network', async () => {
  expect(await readSampleArtwork('https://image.tmdb.org/t/p/w342/abc123.jpg')).toBeUndefined();
});
