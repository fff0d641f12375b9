import { createFailedDownload, createStackSnapshot } from '@test/factories/doctor';

import { diagnoseStack } from './diagnose-stack';

test('keeps only the origin of a URL that a client quotes', () => {
  const url = 'http://prowlarr.test/1/download?apikey=secret';
  const failure = { cause: 'unknown', message: `Fetching ${url} failed` } as const;
  const download = createFailedDownload('unknown', { title: url, failure });

  expect(diagnoseStack(createStackSnapshot([download]))).toMatchObject([
    {
      subject: { releaseName: 'http://prowlarr.test' },
      evidence: { messages: ['Fetching http://prowlarr.test failed'] },
    },
  ]);
});
