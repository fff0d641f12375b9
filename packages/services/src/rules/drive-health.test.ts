import { assessDriveHealth, findAbnormalReading, isDriveOverheating } from './drive-health';

test.each([
  ['healthy', { reallocatedSectors: 0, cableErrors: 40, powerOnHours: 60_000 }, 'healthy'],
  ['healthy', { reallocatedSectors: 1 }, 'warning'],
  ['healthy', { wearPercent: 89, sparePercent: 11 }, 'healthy'],
  ['healthy', { wearPercent: 90 }, 'warning'],
  ['healthy', { sparePercent: 10 }, 'warning'],
  ['failing', { pendingSectors: 8 }, 'failing'],
  ['unknown', { reallocatedSectors: 0 }, 'unknown'],
  ['unknown', { ioErrors: 2 }, 'warning'],
] as const)('assesses a drive reported as %s with %j as %s', (reportedHealth, attributes, expectedHealth) => {
  expect(assessDriveHealth(reportedHealth, attributes)).toBe(expectedHealth);
});

test('finds the most serious abnormal reading', () => {
  const attributes = { reallocatedSectors: 12, pendingSectors: 2, uncorrectableErrors: 0 };

  expect(findAbnormalReading(attributes)).toMatchObject({ attribute: 'pendingSectors', value: 2 });
});

test.each([
  [{ temperatureCelsius: 55 }, true],
  [{ temperatureCelsius: 55, isSolidState: true }, false],
  [{ temperatureCelsius: 70, isSolidState: true }, true],
  [{}, false],
])('decides whether %j is overheating', (drive, isExpected) => {
  expect(isDriveOverheating(drive)).toBe(isExpected);
});
