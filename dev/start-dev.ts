import { spawn } from 'node:child_process';

import { startBridge } from './bridge/start-bridge';
import { DEV_COMPANION, printPairingCode } from './companion/print-pairing-code';
import { startDevCompanion } from './companion/start-dev-companion';
import { DEV_PORTS, type RunningFakeService, startFakeServices } from './fake-services/start-fake-services';

const PREVIEW_PORT = 8081;

function printInstructions(fakeServices: RunningFakeService[]): void {
  console.log('Fake services to add in the app:');
  for (const { name, url, credentials } of fakeServices) {
    console.log(`  ${name.padEnd(14)}${url.padEnd(26)}${JSON.stringify(credentials)}`);
  }
  console.log(`
Browser preview: http://localhost:${PREVIEW_PORT}
  ?seed=all     starts with the fake services added (or some: ?seed=radarr,seerr)
  ?seed=sample  starts in sample mode
  ?tier=free    starts on the free tier
`);
}

function startExpo(): void {
  const expoArguments = ['start', __dirname, '--dev-client', '--port', String(PREVIEW_PORT), ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    // Skips the account and version checks, which fail without an internet connection.
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode));
  process.on('SIGTERM', () => expo.kill());
}

async function startDev(): Promise<void> {
  const { services, dockerEngine } = await startFakeServices({ ports: DEV_PORTS });
  const fakeServices = Object.values(services);
  await startBridge({ previewPort: PREVIEW_PORT, fakeServices });
  await startDevCompanion({ fakeServices: { services, dockerEngine }, ...DEV_COMPANION });
  printInstructions(fakeServices);
  await printPairingCode();
  startExpo();
}

void startDev();
