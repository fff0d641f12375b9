import type { StatsSample } from './schemas';
import { calculateUsage } from './stats';

function createSample({ containerTimeNs = 0, systemTimeNs = 0, stats = {} }): StatsSample {
  return {
    cpu_stats: { cpu_usage: { total_usage: containerTimeNs }, system_cpu_usage: systemTimeNs, online_cpus: 4 },
    memory_stats: { usage: 1_000, stats },
  };
}

test.each([
  { source: 'cgroup v1', stats: { cache: 300, inactive_file: 100 }, expectedBytes: 700 },
  { source: 'cgroup v2', stats: { inactive_file: 100 }, expectedBytes: 900 },
  { source: 'Podman', stats: {}, expectedBytes: 1_000 },
])('subtracts the page cache that $source reports', ({ stats, expectedBytes }) => {
  expect(calculateUsage(createSample({}), createSample({ stats }))?.memoryBytes).toBe(expectedBytes);
});

test.each([
  { cause: 'no system time has passed', containerTimeNs: 60, systemTimeNs: 100 },
  { cause: 'a restart has reset the counter', containerTimeNs: 10, systemTimeNs: 200 },
])('reports no CPU figure when $cause', (sample) => {
  const previousSample = createSample({ containerTimeNs: 50, systemTimeNs: 100 });

  expect(calculateUsage(previousSample, createSample(sample))).toMatchObject({ cpuPercent: undefined });
});
