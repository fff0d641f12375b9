import { createContainerHost } from '@media-control/services/adapters/docker/container-host';
import { createHttpClient } from '@media-control/services/http/http-client';

import { nodeHttpTransport } from '@dev/node/node-http-transport';
import { defineEngineTests, STDERR_TEXT, STDOUT_TEXT, type TestEngine } from '@test/adapters/docker-engine-suite';

import { describeWithDockerd } from './describe-with-dockerd';
import { createServerGroup } from './server-group';
import { BUSYBOX_IMAGE, startDockerd } from './start-dockerd';

// Process 1 ignores SIGTERM unless it has a handler.
const SCRIPT = `trap "exit 0" TERM; echo "${STDOUT_TEXT}"; echo "${STDERR_TEXT}" >&2; busybox sleep 600 & wait`;

describeWithDockerd('a real Docker Engine', () => {
  const { addServer, stopServers } = createServerGroup();
  let engine: TestEngine;

  beforeAll(async () => {
    const { url, runDocker } = await addServer(startDockerd());
    engine = {
      host: createContainerHost(createHttpClient({ transport: nodeHttpTransport, baseUrl: url })),
      runContainer: ({ name, hasTty = false, stackName = 'default' }) =>
        runDocker(
          'run',
          '--detach',
          '--network=none',
          '--pull=never',
          `--name=${name}`,
          `--tty=${String(hasTty)}`,
          `--label=com.docker.compose.project=${stackName}`,
          BUSYBOX_IMAGE,
          '/bin/sh',
          '-c',
          SCRIPT,
        ),
    };
  });

  afterAll(stopServers);

  defineEngineTests(() => engine);
});
