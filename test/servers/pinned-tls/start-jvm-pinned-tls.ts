import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { PinnedTls } from '@/platform/pinned-tls/pinned-tls';

const SOURCE_DIRECTORY = 'modules/pinned-tls/android/src/main/java';
const CLI_SOURCE_PATH = 'test/servers/pinned-tls/PinnedTlsCli.java';
const HANDSHAKE_TIMEOUT_MS = 3000;
const TRUST_STORE_PASSWORD = 'changeit';

export interface JvmPinnedTls extends PinnedTls {
  stop(): Promise<void>;
}

/** Runs the Android module's Java core on a JVM whose system trust store holds only `trustedCertificatePem`. */
export function startJvmPinnedTls(trustedCertificatePem: string): JvmPinnedTls {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pinned-tls-'));
  const trustStorePath = path.join(outputDirectory, 'trust-store.p12');
  compileSources(outputDirectory);
  createTrustStore(trustStorePath, trustedCertificatePem);

  const jvmOptions = [
    `--class-path=${outputDirectory}`,
    `-Djavax.net.ssl.trustStore=${trustStorePath}`,
    `-Djavax.net.ssl.trustStorePassword=${TRUST_STORE_PASSWORD}`,
  ];
  const jvm = spawn('java', [...jvmOptions, 'PinnedTlsCli', String(HANDSHAKE_TIMEOUT_MS)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const outputLines = createInterface(jvm.stdout)[Symbol.asyncIterator]();

  async function invokeFunction(name: keyof PinnedTls, ...parameters: (string | number)[]): Promise<string[]> {
    jvm.stdin.write(`${name} ${parameters.join(' ')}\n`);
    const line = await outputLines.next();
    const [status, ...values] = line.done ? ['error', 'the JVM exited'] : line.value.split(' ');
    if (status !== 'ok') {
      throw new Error(`${name} failed: ${values.join(' ')}`);
    }
    return values;
  }

  return {
    async probeCertificate(host, port) {
      const [fingerprint = '', isTrustedBySystem] = await invokeFunction('probeCertificate', host, port);
      return { fingerprint, isTrustedBySystem: isTrustedBySystem === 'true' };
    },
    async startProxy(host, port, fingerprint) {
      const [localPort] = await invokeFunction('startProxy', host, port, fingerprint);
      return Number(localPort);
    },
    async startStreamProxy({ host, port, isTls, fingerprint = 'null', token, headers }) {
      const headerPairs = new URLSearchParams(headers).toString().split('&');
      const parameters = [host, port, String(isTls), fingerprint, token, ...headerPairs];
      const [localPort] = await invokeFunction('startStreamProxy', ...parameters);
      return Number(localPort);
    },
    async stopProxy(localPort) {
      await invokeFunction('stopProxy', localPort);
    },
    async stop() {
      jvm.stdin.end();
      await once(jvm, 'exit');
      rmSync(outputDirectory, { recursive: true });
    },
  };
}

// Release 8 rejects the newer Java APIs that the oldest supported Android version lacks.
function compileSources(outputDirectory: string): void {
  const options = ['--release', '8', '-Xlint:all,-options', '-Werror'];
  execFileSync('javac', [...options, '-sourcepath', SOURCE_DIRECTORY, '-d', outputDirectory, CLI_SOURCE_PATH]);
}

function createTrustStore(trustStorePath: string, certificatePem: string): void {
  const options = ['-noprompt', '-keystore', trustStorePath, '-storepass', TRUST_STORE_PASSWORD];
  execFileSync('keytool', ['-importcert', ...options], { input: certificatePem, stdio: 'pipe' });
}
