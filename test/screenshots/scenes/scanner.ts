import { pairWithCompanion, submitCode, submitPairingCode } from '../companion-steps';
import { defineScenes } from '../define-scenes';
import { pressControl, relaunchApp, revealText, setAvailability } from '../steps';

const scanner = { url: '/scanner', seed: null };
const pairFromSettings = [pressControl('scanner.title'), ...pairWithCompanion()];

defineScenes('scanner', {
  camera: scanner,
  cameraRefused: { ...scanner, url: '/scanner?camera=refused' },
  foreignCode: { ...scanner, steps: submitCode('https://example.com/menu') },
  expiredCode: { ...scanner, steps: [submitPairingCode({ issuedAtMs: Date.now() - 6 * 60_000 })] },
  approval: { ...scanner, steps: [submitPairingCode()] },
  services: { url: '/settings', seed: ['seerr'], steps: pairFromSettings },
  freeTier: { ...scanner, tier: 'free', steps: pairWithCompanion() },
  imported: {
    url: '/settings',
    seed: ['seerr'],
    setup: [setAvailability('refusing', ['sonarr'])],
    steps: [...pairFromSettings, pressControl(['discovery.import', { count: 4 }])],
  },
  nothingFound: {
    ...scanner,
    setup: [({ fakeServices }) => void fakeServices.dockerEngine.containers.splice(0)],
    steps: [submitPairingCode(), pressControl('pairing.approve'), revealText('discovery.empty.title')],
  },
  editCompanion: { ...scanner, steps: [...pairWithCompanion(), relaunchApp('/settings'), pressControl(/^Companion/)] },
});
