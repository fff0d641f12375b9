import path from 'node:path';

import { kebabCase } from 'es-toolkit';

import type { AppLaunchOptions } from '@test/browser/preview-app';

import { test } from './scene-fixtures';
import { addStandaloneFake, type StandaloneFake } from './standalone-fake';
import { runSteps, type Step, type StepContext, waitForContent, waitForPaint } from './steps';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** One state of one screen. `seed` defaults to sample mode, unless there is a `standaloneFake`. */
export interface Scene extends AppLaunchOptions {
  /** Saved as a service before `setup`. */
  standaloneFake?: StandaloneFake;
  /** Run before `url` is opened. */
  setup?: Step[];
  steps?: Step[];
  /** The scene keeps a skeleton or an open request, so the capture waits for neither. */
  isLoading?: boolean;
}

/** Captures each scene as `screenshots/<feature>/<scene>.<device>.<colour scheme>.png`. */
export function defineScenes(feature: string, scenes: Record<string, Scene>): void {
  for (const [key, scene] of Object.entries(scenes)) {
    const { url, standaloneFake, seed = standaloneFake ? null : 'sample', tier, setup = [], steps = [] } = scene;
    const name = `${feature}/${kebabCase(key)}`;

    test(name, async ({ app, page, fakeServices, servers, formatMessage, device, pendingRequests }, { project }) => {
      const launchApp = async (launchUrl = url) => {
        await app.launch({ url: launchUrl, seed, tier });
        await page.locator('#root [role]').first().waitFor({ state: 'attached' });
      };
      const context: StepContext = {
        page,
        fakeServices,
        servers,
        formatMessage,
        pendingRequests,
        standaloneServer: { availability: 'available' },
        launchApp,
      };
      if (standaloneFake) {
        await addStandaloneFake(standaloneFake, context);
      }
      await runSteps(setup, context);
      await launchApp();
      await runSteps(steps, context);
      // A pointer left over a control would show its hover state.
      await page.mouse.move(0, 0);

      if (!scene.isLoading) {
        await waitForContent(context);
      }

      for (const colorScheme of device.colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitForPaint(context);
        const filePath = path.join(OUTPUT_DIRECTORY, `${name}.${project.name}.${colorScheme}.png`);
        await page.screenshot({ path: filePath, animations: 'disabled' });
      }
    });
  }
}
