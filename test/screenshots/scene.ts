import type { AppLaunchOptions, PreviewApp } from '@test/browser/preview-app';

import { addStandaloneFake, type StandaloneFake } from './standalone-fake';
import { runSteps, type Step, type StepContext } from './steps';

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

type SceneFixtures = Omit<StepContext, 'launchApp' | 'standaloneServer'> & { app: PreviewApp };

/** Launches the app and runs the scene's steps. The result is the context for further steps. */
export async function openScene(scene: Scene, { app, ...fixtures }: SceneFixtures): Promise<StepContext> {
  const { url, standaloneFake, seed = standaloneFake ? null : 'sample', tier, setup = [], steps = [] } = scene;
  const context: StepContext = {
    ...fixtures,
    standaloneServer: { availability: 'available' },
    launchApp: async (launchUrl = url) => {
      await app.launch({ url: launchUrl, seed, tier });
      await fixtures.page.locator('#root [role]').first().waitFor({ state: 'attached' });
    },
  };

  if (standaloneFake) {
    await addStandaloneFake(standaloneFake, context);
  }
  await runSteps(setup, context);
  await context.launchApp();
  await runSteps(steps, context);
  return context;
}
