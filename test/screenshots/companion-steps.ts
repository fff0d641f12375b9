import type { PairingCodeOptions } from '@media-control/companion/pairing/issue-pairing-code';
import type { Page } from '@playwright/test';
import { invariant } from 'es-toolkit/util/invariant';

import type { CompanionControls } from '@dev/companion/companion-controls';
import { startDevCompanion } from '@dev/companion/start-dev-companion';

import { fillField, pressControl, revealText, runSteps, type Step } from './steps';

const companions = new WeakMap<Page, CompanionControls>();

export function submitCode(text: string): Step[] {
  return [fillField('scanner.field.label', text), pressControl('common.continue')];
}

/** Starts a companion on the fake Engine, and enters its code in the open scanner. */
export function submitPairingCode(options?: Partial<PairingCodeOptions>): Step {
  return async (context) => {
    const companion = await context.servers.addServer(startDevCompanion({ fakeServices: context.fakeServices }));
    companions.set(context.page, companion);
    await runSteps(submitCode(await companion.createPairingCode(options)), context);
  };
}

/** Goes from the open scanner to the list of discovered services. */
export function pairWithCompanion(options?: Partial<PairingCodeOptions>): Step[] {
  return [submitPairingCode(options), pressControl('pairing.approve'), revealText('discovery.found.message')];
}

/** Acts on the companion that `submitPairingCode` started. */
export function controlCompanion(control: (companion: CompanionControls) => Promise<unknown>): Step {
  return async ({ page }) => {
    const companion = companions.get(page);
    invariant(companion, 'controlCompanion requires an earlier submitPairingCode step');
    await control(companion);
  };
}
