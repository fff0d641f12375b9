import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BasicCredentials } from '@media-control/services/http/basic-auth';
import getPort from 'get-port';
import { z } from 'zod';

import { callJsonRpc } from './call-json-rpc';
import { type NzbFixture, SOURCE_FILE } from './nzb-fixture';
import { createServerDirectory, type ServerProcess, startServerProcess } from './server-process';

const CREDENTIALS = { username: 'owner', password: 'pä ss&wörd=+%:密' };
const ARTICLE_LATENCY_MS = 100;

const statusSchema = z.object({ DownloadPaused: z.boolean() });
const groupListSchema = z.array(z.object({ Status: z.string(), Parameters: z.array(z.object({ Value: z.string() })) }));

/** A real NZBGet with its own news server. Its methods use the API directly, so that they can check the adapter. */
export interface NzbgetServer {
  url: string;
  credentials: BasicCredentials;
  /** Has one directory for each job. */
  downloadDirectory: string;
  /** Adds a job at the top of the queue, marked as Sonarr and Radarr mark theirs. */
  addJob: (nzb: NzbFixture) => Promise<void>;
  findQueuedJob: (downloadId: string) => Promise<{ isPaused: boolean } | undefined>;
  stop: () => Promise<void>;
}

async function startNewsServer(port: number): Promise<ServerProcess> {
  const directory = await createServerDirectory('nserv');
  await writeFile(join(directory, SOURCE_FILE.name), randomBytes(SOURCE_FILE.sizeBytes));
  return startServerProcess({
    command: 'nzbget',
    commandArguments: ['--nserv', '-d', directory, '-b', '127.0.0.1', '-p', `${port}`, '-w', `${ARTICLE_LATENCY_MS}`],
    port,
    directory,
  });
}

function formatConfiguration(directory: string, downloadDirectory: string, port: number, newsPort: number): string {
  return `
MainDir=${directory}
DestDir=${downloadDirectory}
Category1.Name=films
Category2.Name=series
ControlIP=127.0.0.1
ControlPassword=${CREDENTIALS.password}
ControlPort=${port}
ControlUsername=${CREDENTIALS.username}
DupeCheck=no
HealthCheck=park
OutputMode=log
Server1.Connections=1
Server1.Host=127.0.0.1
Server1.Port=${newsPort}
UpdateCheck=none
`;
}

/** Requires the `nzbget` command. */
export async function startNzbget(): Promise<NzbgetServer> {
  const directory = await createServerDirectory('nzbget');
  const downloadDirectory = join(directory, 'downloads');
  const configurationPath = join(directory, 'nzbget.conf');
  const [port, newsPort] = [await getPort(), await getPort()];
  await mkdir(downloadDirectory);
  await writeFile(configurationPath, formatConfiguration(directory, downloadDirectory, port, newsPort));

  const serverProcesses = await Promise.all([
    startNewsServer(newsPort),
    startServerProcess({
      command: 'nzbget',
      commandArguments: ['--configfile', configurationPath, '--server'],
      port,
      directory,
    }),
  ]);
  const url = `http://127.0.0.1:${port}`;

  async function callMethod(method: string, ...params: unknown[]): Promise<unknown> {
    const authorization = `Basic ${Buffer.from(`${CREDENTIALS.username}:${CREDENTIALS.password}`).toString('base64')}`;
    return (await callJsonRpc(`${url}/jsonrpc`, method, params, { authorization })).result;
  }

  return {
    url,
    credentials: CREDENTIALS,
    downloadDirectory,
    addJob: async ({ name, downloadId, xml }) => {
      const options = {
        category: '',
        priority: 0,
        addToTop: true,
        addPaused: false,
        dupeKey: '',
        dupeScore: 0,
        dupeMode: 'ALL',
      };
      await callMethod('append', `${name}.nzb`, btoa(xml), ...Object.values(options), ['drone', downloadId]);
    },
    findQueuedJob: async (downloadId) => {
      const groups = groupListSchema.parse(await callMethod('listgroups', 0));
      const group = groups.find(({ Parameters }) => Parameters.some(({ Value }) => Value === downloadId));
      const { DownloadPaused } = statusSchema.parse(await callMethod('status'));
      return group && { isPaused: DownloadPaused || group.Status === 'PAUSED' };
    },
    stop: async () => {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
    },
  };
}
