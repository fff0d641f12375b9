import { defineCompanionTests } from '@test/companion/companion-suite';
import { startFakeEngine } from '@test/companion/start-fake-engine';

const VERIFICATION_DURATION_MS = 0;

// One test starts the command line in a second process.
jest.setTimeout(60_000);

describe('the companion on the fake Engine', () => {
  defineCompanionTests(startFakeEngine, VERIFICATION_DURATION_MS);
});
