import { getAndroidTitleFont } from './android-title-font';

const largeTitle = { hasLargeTitle: true, isNarrow: false, fontScale: 1 };

test('cancels the font scale for a large title', () => {
  expect(getAndroidTitleFont({ ...largeTitle, fontScale: 2 }).fontSize).toBe(14);
});

test('reduces a large title on a narrow window', () => {
  expect(getAndroidTitleFont({ ...largeTitle, isNarrow: true }).fontSize).toBe(20);
});

test.each([
  { fontScale: 1.15, expectedFontSize: 16 },
  { fontScale: 2, expectedFontSize: 9 },
])('limits the size of a standard title at font scale $fontScale', ({ fontScale, expectedFontSize }) => {
  expect(getAndroidTitleFont({ hasLargeTitle: false, isNarrow: false, fontScale }).fontSize).toBe(expectedFontSize);
});
