import { resolveAddOptions } from './resolve-add-options';

const rootFolders = [
  { path: '/music', defaultQualityProfileId: 1 },
  { path: '/lossless', defaultQualityProfileId: 2 },
];

test('takes the quality profile of the chosen root folder', () => {
  expect(resolveAddOptions(rootFolders, { rootFolderPath: '/lossless' })?.qualityProfileId).toBe(2);
});

test('keeps a chosen quality profile', () => {
  expect(resolveAddOptions(rootFolders, { rootFolderPath: '/lossless', qualityProfileId: 3 })?.qualityProfileId).toBe(
    3,
  );
});

test('has no options without a root folder', () => {
  expect(resolveAddOptions([], {})).toBeUndefined();
});
