import { createFailedDownload, createStackSnapshot } from '@test/factories/doctor';

import { diagnoseStack } from './diagnose-stack';

test('removes the query of a URL that a client quotes', () => {
  const url = 'http://prowlarr.test/1/download?apikey=secret';
  const failure = { cause: 'unknown', message: `Fetching ${url} failed` } as const;
  const download = createFailedDownload('unknown', { title: url, failure });

  expect(diagnoseStack(createStackSnapshot([download]))).toMatchObject([
    {
      subject: { releaseName: 'http://prowlarr.test/1/download' },
      evidence: { messages: ['Fetching http://prowlarr.test/1/download failed'] },
    },
  ]);
});
