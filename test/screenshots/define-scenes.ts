import path from 'node:path';

import { kebabCase } from 'es-toolkit';

import type { Scene } from './scene';
import { test } from './scene-fixtures';
import { waitForContent, waitForPaint } from './steps';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Captures each scene as `screenshots/<feature>/<scene>.<device>.<colour scheme>.png`. */
export function defineScenes(feature: string, scenes: Record<string, Scene>): void {
  for (const [key, scene] of Object.entries(scenes)) {
    const name = `${feature}/${kebabCase(key)}`;

    test(name, async ({ page, device, openScene }, { project }) => {
      const context = await openScene(scene);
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
