import { defineScenes } from '../define-scenes';
import {
  fillField,
  pressControl,
  relaunchApp,
  revealText,
  setAvailability,
  type StepContext,
  waitForDuration,
} from '../steps';

const url = '/settings';

/** The preview authenticates with a browser dialog, which Playwright dismisses by default. */
function acceptNextPrompt({ page }: StepContext) {
  page.once('dialog', (dialog) => void dialog.accept());
}

defineScenes('settings', {
  sample: { url },
  connected: {
    url,
    seed: 'all',
    setup: [setAvailability('refusing', ['sonarr'])],
    steps: [revealText('serviceForm.status.unreachable')],
  },
  lastSeen: {
    url,
    seed: ['jellyfin'],
    steps: [
      revealText('serviceForm.status.ok'),
      setAvailability('refusing'),
      relaunchApp(),
      revealText('serviceForm.status.unreachable'),
    ],
  },
  freeTier: { url, seed: ['jellyfin'], tier: 'free', steps: [revealText('serviceForm.status.ok')] },
  privacy: { url, seed: ['jellyfin'], steps: [revealText('settings.plan')] },
  profiles: {
    url: '/profiles',
    seed: 'all',
    steps: [
      pressControl('profiles.add'),
      fillField('serviceForm.name', 'Chalet'),
      pressControl('common.save'),
      revealText('home.noService.title'),
      relaunchApp('/profiles'),
      pressControl('profiles.defaultName'),
      revealText('home.row.continueWatching'),
      relaunchApp(url),
      pressControl(/(Switch or add a profile|Profil wechseln)/),
    ],
  },
  newProfile: { url: '/profiles', seed: 'all', steps: [pressControl('profiles.add'), pressControl('common.save')] },
  deleteProfile: {
    url: '/profiles',
    seed: 'all',
    steps: [pressControl(/^(Actions for|Aktionen für)/), pressControl('common.delete')],
  },
  appLock: {
    url,
    seed: ['jellyfin'],
    steps: [
      acceptNextPrompt,
      pressControl('appLock.title'),
      waitForDuration(1_000),
      relaunchApp(),
      revealText('appLock.locked'),
    ],
  },
  about: { url: '/settings/about' },
  licence: { url: '/settings/licence?name=Inter' },
});
