import { defineCompanionTests } from '../companion/companion-suite';
import { describeWithDockerd } from './describe-with-dockerd';
import { startRegistryEngine } from './start-registry-engine';

// A busy Engine reports an exit some time after it has answered the start request.
const VERIFICATION_DURATION_MS = 3_000;

describeWithDockerd('the companion on a real Docker Engine', () => {
  defineCompanionTests(startRegistryEngine, VERIFICATION_DURATION_MS);
});
