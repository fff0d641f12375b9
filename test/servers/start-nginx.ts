import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BasicCredentials } from '@media-control/services/http/basic-auth';
import { compact } from 'es-toolkit/array/compact';
import getPort from 'get-port';

import type { TestCertificate } from './certificate';
import { createServerDirectory, startServerProcess } from './server-process';

export interface NginxOptions {
  /** Starts with "/" and has no trailing slash. */
  basePath?: string;
  basicCredentials?: BasicCredentials;
  requiredHeaders?: Record<string, string>;
  /** Serves HTTPS instead of HTTP. */
  certificate?: TestCertificate;
  /** The Host header that the upstream server receives. The default is that server's own address. */
  upstreamHost?: string;
}

export interface Nginx {
  /** Includes the base path. */
  url: string;
  /** Returns the request line of every request so far. */
  readAccessLog: () => Promise<string[]>;
  replaceCertificate: (certificate: TestCertificate) => Promise<void>;
  stop: () => Promise<void>;
}

export function formatPasswordFile({ username, password }: BasicCredentials): string {
  return `${username}:{SHA}${createHash('sha1').update(password).digest('base64')}\n`;
}

function formatHeaderRule([name, value]: [string, string]): string {
  return `if ($http_${name.toLowerCase().replaceAll('-', '_')} != "${value}") { return 403; }`;
}

function formatConfiguration(port: number, upstreamUrl: string, options: NginxOptions): string {
  const { basePath = '', basicCredentials, requiredHeaders = {}, certificate, upstreamHost = '$proxy_host' } = options;
  return `
    daemon off;
    master_process off;
    pid nginx.pid;
    events {}
    http {
      log_format request_line '$request';
      access_log access.log request_line;
      client_body_temp_path temp;
      fastcgi_temp_path temp;
      proxy_temp_path temp;
      scgi_temp_path temp;
      uwsgi_temp_path temp;
      server {
        listen 127.0.0.1:${port} ${certificate ? 'ssl' : ''};
        ${certificate ? 'ssl_certificate server.pem; ssl_certificate_key server.pem;' : ''}
        ${basicCredentials ? 'auth_basic "Proxy"; auth_basic_user_file htpasswd;' : ''}
        ${Object.entries(requiredHeaders).map(formatHeaderRule).join('\n')}
        location ${basePath}/ {
          proxy_pass ${upstreamUrl}/;
          proxy_http_version 1.1;
          proxy_set_header Host ${upstreamHost};
        }
      }
    }`;
}

/** Starts a reverse proxy to `upstreamUrl`. Requires the `nginx` command. */
export async function startNginx(upstreamUrl: string, options: NginxOptions = {}): Promise<Nginx> {
  const { basePath = '', basicCredentials, certificate } = options;
  const directory = await createServerDirectory('nginx');
  const port = await getPort();
  const writeCertificate = ({ certificatePem, privateKeyPem }: TestCertificate): Promise<void> =>
    writeFile(join(directory, 'server.pem'), certificatePem + privateKeyPem);

  await writeFile(join(directory, 'nginx.conf'), formatConfiguration(port, upstreamUrl, options));
  if (certificate) {
    await writeCertificate(certificate);
  }
  if (basicCredentials) {
    await writeFile(join(directory, 'htpasswd'), formatPasswordFile(basicCredentials));
  }
  const { restart, stop } = await startServerProcess({
    command: 'nginx',
    commandArguments: ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'],
    port,
    directory,
  });

  return {
    url: `${certificate ? 'https' : 'http'}://127.0.0.1:${port}${basePath}`,
    readAccessLog: async () => compact((await readFile(join(directory, 'access.log'), 'utf8')).split('\n')),
    replaceCertificate: async (replacement) => {
      await writeCertificate(replacement);
      await restart();
    },
    stop,
  };
}
