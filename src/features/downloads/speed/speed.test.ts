import { appendSpeedSample } from './speed-history';
import { listSpeedLimits } from './speed-limit-options';

describe('appendSpeedSample', () => {
  test.each([
    ['replaces a sample from the same poll', 100, [20]],
    ['keeps a sample from an earlier poll', 3_000, [10, 20]],
    ['drops a sample that is over two minutes old', 121_000, [20]],
  ])('%s', (_title, readAtMs, expectedSpeeds) => {
    const samples = appendSpeedSample([{ readAtMs: 0, speedBps: 10 }], { readAtMs, speedBps: 20 });

    expect(samples.map(({ speedBps }) => speedBps)).toEqual(expectedSpeeds);
  });
});

describe('listSpeedLimits', () => {
  test('includes a limit that was set elsewhere', () => {
    expect(listSpeedLimits(750e3).slice(0, 3)).toEqual([500e3, 750e3, 1e6]);
  });

  test('does not repeat a preset that the client has rounded', () => {
    expect(listSpeedLimits(999_424).slice(0, 3)).toEqual([500e3, 999_424, 2e6]);
  });
});
