import { parseStatsText } from './stats-text';

test.each([
  ['102.50%', '1.5MiB / 2GiB', { cpuPercent: 102.5, memoryBytes: 1_572_864, memoryLimitBytes: 2_147_483_648 }],
  ['0.00%', '512B / 8.2GB', { cpuPercent: 0, memoryBytes: 512, memoryLimitBytes: 8_200_000_000 }],
  ['--', '-- / --', undefined],
])('parses "%s" and "%s"', (cpuText, memoryText, expectedUsage) => {
  expect(parseStatsText({ cpuText, memoryText })).toEqual(expectedUsage);
});
