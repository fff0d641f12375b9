import { CATALOG } from './catalog/catalog';
import { getSampleImage } from './sample-images';

test.each(['posters', 'backdrops'])('bundles the %s of every title', (directory) => {
  const titlesWithoutImage = CATALOG.filter(({ slug }) => getSampleImage(`${directory}/${slug}`) === undefined);

  expect(titlesWithoutImage).toEqual([]);
});

test('has no image for an unknown name', () => {
  expect(getSampleImage('posters/unknown')).toBeUndefined();
});
