import type { LiveView } from '@/features/companion/live-views';

import { controlCompanion, pairWithCompanion } from '../companion-steps';
import { defineScenes } from '../define-scenes';
import type { Scene } from '../scene';
import { pressControl, relaunchApp, revealText, type Step } from '../steps';

const revokeDevices = controlCompanion(async ({ listDevices, revokeDevice }) =>
  Promise.all((await listDevices()).map(({ id }) => revokeDevice(id))),
);

/** Opens `url` on a paired device. Its event stream stays open, so `steps` must wait for the content. */
function createPairedScene(url: string, steps: Step[], stepsAfterPairing: Step[] = []): Scene {
  return {
    url: '/scanner',
    seed: null,
    isLoading: true,
    steps: [...pairWithCompanion(), ...stepsAfterPairing, relaunchApp(url), ...steps],
  };
}

const clearEngine: Step = ({ fakeServices: { dockerEngine } }) => {
  dockerEngine.containers.splice(0);
  dockerEngine.volumes.splice(0);
};

function createEmptyScene(view: LiveView): Scene {
  return createPairedScene(`/companion/${view}`, [revealText(`companion.${view}.empty.title`)], [clearEngine]);
}

defineScenes('companion', {
  stacks: { url: '/companion/stacks' },
  volumes: { url: '/companion/volumes' },
  updates: { url: '/companion/updates' },
  updating: {
    url: '/companion/updates',
    isLoading: true,
    steps: [
      pressControl(/, caddy$/),
      ({ page }) => page.getByRole('alertdialog').getByRole('button').last().click(),
      revealText('companion.updates.status.recreating'),
    ],
  },
  stacksEmpty: createEmptyScene('stacks'),
  volumesEmpty: createEmptyScene('volumes'),
  updatesEmpty: createEmptyScene('updates'),
  noCompanion: { url: '/companion/stacks', seed: ['radarr'] },
  locked: { ...createPairedScene('/containers', [revealText('companion.locked.title')]), tier: 'free' },
  lockedTile: { ...createPairedScene('/command', [revealText('companion.locked.tileUnit')]), tier: 'free' },
  revoked: createPairedScene('/companion/volumes', [
    revealText(/^media_jellyfin/),
    revokeDevices,
    revealText('serviceError.deviceRevoked.title'),
  ]),
  offline: createPairedScene('/companion/stacks', [
    revealText(/^radarr/),
    controlCompanion(({ stop }) => stop()),
    revealText('serviceState.offline'),
  ]),
});
