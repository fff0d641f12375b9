import * as fc from 'fast-check';

import { parseJobId } from './job-id';

test('returns any UUID unchanged', async () => {
  await fc.assert(
    fc.property(fc.uuid(), (jobId) => {
      expect(parseJobId(jobId)).toBe(jobId);
    }),
  );
});

test('refuses any value that has a comma', async () => {
  await fc.assert(
    fc.property(fc.uuid(), fc.string(), (jobId, suffix) => {
      expect(() => parseJobId(`${jobId},${suffix}`)).toThrow('downloadId must be one job id');
    }),
  );
});
