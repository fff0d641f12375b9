import path from 'node:path';

import { kebabCase } from 'es-toolkit/string/kebabCase';

import type { Scene } from './scene';
import { test } from './scene-fixtures';
import { type StepContext, waitForContent, waitForPaint } from './steps';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

async function changeColorScheme(colorScheme: 'dark' | 'light', scene: Scene, context: StepContext): Promise<void> {
  await context.page.emulateMedia({ colorScheme });
  if (scene.isLoading && scene.steps === undefined) {
    // The address probe times out 2 s after a launch, and an error then replaces the skeleton.
    await context.launchApp();
  } else {
    // Style sheets change at once, but components that read the theme render again later.
    await context.page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 })));
  }
}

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

      for (const [index, colorScheme] of device.colorSchemes.entries()) {
        if (index > 0) {
          await changeColorScheme(colorScheme, scene, context);
        }
        await waitForPaint(context);
        const filePath = path.join(OUTPUT_DIRECTORY, `${name}.${project.name}.${colorScheme}.png`);
        await page.screenshot({ path: filePath, animations: 'disabled' });
      }
    });
  }
}
