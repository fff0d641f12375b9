import { Hono } from 'hono';

import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { getDownloadClient } from '@test/get-download-client';

import { SERVICE_DEFINITIONS } from '../registry';

const clientDefinitions = SERVICE_DEFINITIONS.filter(({ capabilities }) => capabilities.includes('downloadClient'));

describe.each(clientDefinitions)('$displayName', (definition) => {
  const { downloadFeatures = [] } = definition;

  test.each([
    ['categories', 'listCategories'],
    ['categories', 'setCategory'],
    ['reannounce', 'reannounceDownload'],
    ['recheck', 'recheckDownload'],
    ['retry', 'retryDownload'],
  ] as const)('declares the feature %s exactly when it implements %s', (feature, methodName) => {
    const client = getDownloadClient(connectFakeServer(definition, { app: new Hono(), credentials: {} }).adapter);

    expect(methodName in client).toBe(downloadFeatures.includes(feature));
  });
});
