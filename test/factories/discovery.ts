import type { Candidate } from '@/features/scanner/import/candidate';

/** A discovered service at the address that the fake stack gives `type`. */
export function createCandidate({ type = 'radarr', ...overrides }: Partial<Candidate> = {}): Candidate {
  return {
    type,
    name: type,
    containerId: `${type}-id`,
    containerName: type,
    image: `linuxserver/${type}`,
    url: `http://${type}.test`,
    ...overrides,
  };
}
