import { ServiceError } from '@media-control/services/http/service-error';
import { getHostName, isPlainHttpUrl } from '@media-control/services/http/service-url';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { Service } from '@/database/schema/services';
import type { PinnedTls } from '@/platform/pinned-tls/pinned-tls';
import type { Platform } from '@/platform/platform';

const CERTIFICATE_PROBE_TIMEOUT_MS = 2_000;

export type NetworkPlatform = Pick<Platform, 'httpTransport' | 'socketTransport' | 'tcpTransport' | 'pinnedTls'>;

interface Pin {
  host: string;
  port: number;
  fingerprint: string;
}

export function getPort(url: string): number {
  return Number(new URL(url).port || (isPlainHttpUrl(url) ? 80 : 443));
}

export function getLoopbackUrl(url: string, localPort: number): string {
  return `http://127.0.0.1:${localPort}${url.slice(new URL(url).origin.length)}`;
}

/** Returns the loopback URL through which the HTTPS `url` is reached with its certificate pinned. Never store it. */
export async function getPinnedUrl(pinnedTls: PinnedTls, url: string, fingerprint: string): Promise<string> {
  return getLoopbackUrl(url, await pinnedTls.startProxy(getHostName(url), getPort(url), fingerprint));
}

function listPins(services: Service[]): Pin[] {
  return services
    .flatMap(({ addresses }) => Object.values(addresses))
    .flatMap(({ url, fingerprint }) =>
      fingerprint ? [{ host: getHostName(url), port: getPort(url), fingerprint }] : [],
    );
}

/** Services behind one reverse proxy share a pin, so its loopback proxy stops only with the last of them. Never rejects. */
export async function stopUnusedProxies(
  pinnedTls: PinnedTls,
  previousServices: Service[],
  currentServices: Service[],
): Promise<void> {
  const unusedPins = differenceWith(listPins(previousServices), listPins(currentServices), isEqual);
  for (const { host, port, fingerprint } of uniqWith(unusedPins, isEqual)) {
    // startProxy returns the port of the running proxy.
    await attemptAsync(async () => pinnedTls.stopProxy(await pinnedTls.startProxy(host, port, fingerprint)));
  }
}

async function findCertificateError(
  pinnedTls: PinnedTls,
  url: string,
  fingerprint?: string,
): Promise<ServiceError | undefined> {
  const [, certificate] = await attemptAsync(() =>
    withTimeout(() => pinnedTls.probeCertificate(getHostName(url), getPort(url)), CERTIFICATE_PROBE_TIMEOUT_MS),
  );
  if (!certificate) {
    return undefined;
  }

  const presentedFingerprint = certificate.fingerprint;
  if (fingerprint !== undefined && fingerprint !== presentedFingerprint) {
    const message = `Expected certificate ${fingerprint}; got ${presentedFingerprint}`;
    return new ServiceError('certificate', message, { reason: 'certificateChanged', presentedFingerprint });
  }
  if (fingerprint === undefined && !certificate.isTrustedBySystem) {
    return new ServiceError('certificate', `Certificate ${presentedFingerprint} is not trusted`, {
      presentedFingerprint,
    });
  }
  return undefined;
}

type Transport<Request, Response> = (request: Request) => Promise<Response>;

/** For HTTPS URLs. With `fingerprint` the result accepts that one certificate; without, the system's trust decides. */
export function createTlsTransport<Request extends { url: string; signal: AbortSignal }, Response>(
  transport: Transport<Request, Response>,
  pinnedTls: PinnedTls,
  fingerprint?: string,
): Transport<Request, Response> {
  return async (request) => {
    try {
      const url = fingerprint === undefined ? request.url : await getPinnedUrl(pinnedTls, request.url, fingerprint);
      return await transport({ ...request, url });
    } catch (error) {
      if (request.signal.aborted) {
        throw error;
      }
      // The platform's errors have no code, so only a second handshake shows whether the certificate was the cause.
      throw (await findCertificateError(pinnedTls, request.url, fingerprint)) ?? error;
    }
  };
}
