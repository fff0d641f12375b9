import { createServer, type RequestListener } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import type { UpgradeListener } from '@dev/fake-services/create-upgrade-listener';
import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createSelfSignedCertificate } from '@test/servers/certificate';
import { closeServers, listenOnLoopback, startHttpsServer } from '@test/servers/pinned-tls/start-https-server';

import { fillField, pressControl, runSteps, type Step, type StepContext, waitForContent, waitForText } from './steps';

async function enterServerAddress(context: StepContext, url: string): Promise<void> {
  await context.servers.addServer(Promise.resolve({ stop: closeServers }));
  await runSteps([fillField('serviceForm.address.local', url)], context);
}

export function enterAddressOfHandler(handleRequest: RequestListener, handleUpgrade?: UpgradeListener): Step {
  return async (context) => {
    const server = createServer(handleRequest);
    if (handleUpgrade) {
      server.on('upgrade', handleUpgrade);
    }
    const port = await listenOnLoopback(server);
    await enterServerAddress(context, `http://127.0.0.1:${port}`);
  };
}

function startSelfSignedRadarr() {
  const listener = getRequestListener(createFakeStack().services.radarr.app.fetch, { overrideGlobalObjects: false });
  return startHttpsServer({
    certificate: createSelfSignedCertificate(),
    handleRequest: (request, response) => void listener(request, response),
  });
}

export const enterRadarrAddresses: Step = (context) => {
  const { url } = context.fakeServices.services.radarr;
  const remoteUrl = url.replace('127.0.0.1', 'localhost');
  return runSteps(
    [fillField('serviceForm.address.local', url), fillField('serviceForm.address.remote', remoteUrl)],
    context,
  );
};

export const enterLoginPageAddress = enterAddressOfHandler((_request, response) => {
  response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Sign in</html>');
});

export const enterRedirectingAddress = enterAddressOfHandler(({ url = '' }, response) => {
  response.writeHead(308, { Location: `https://radarr.example.com${url}` }).end();
});

export const enterSelfSignedAddress: Step = async (context) => {
  const { port } = await startSelfSignedRadarr();
  await enterServerAddress(context, `https://127.0.0.1:${port}`);
};

/** Saves a Radarr with a pinned certificate, and then gives the server another one. */
export const saveAndReplaceCertificate: Step = async (context) => {
  const { server, port } = await startSelfSignedRadarr();
  await enterServerAddress(context, `https://127.0.0.1:${port}`);
  await runSteps(
    [
      pressControl('serviceForm.test'),
      pressControl('remedy.reviewCertificate'),
      pressControl('serviceTest.certificate.trust'),
      waitForContent,
      pressControl('common.save'),
      waitForText(['serviceForm.saved', { service: 'Radarr' }]),
    ],
    context,
  );
  const { certificatePem, privateKeyPem } = createSelfSignedCertificate();
  server.setSecureContext({ cert: certificatePem, key: privateKeyPem });
};
