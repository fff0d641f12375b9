import { invariant } from 'es-toolkit/util/invariant';

import { defineScenes } from '../define-scenes';
import { pressControl, revealText, setAvailability, type Step, waitForContent } from '../steps';

const FADE_DURATION_MS = 500;

const waitForPicture: Step = async ({ page }) => {
  await page.waitForFunction(() => document.querySelector('video')?.played.length);
};

const waitForFade: Step = ({ page }) => page.waitForTimeout(FADE_DURATION_MS);

const rotateDevice: Step = async ({ page }) => {
  const size = page.viewportSize();
  invariant(size, 'The page has no viewport');
  await page.setViewportSize({ width: size.height, height: size.width });
};

function seekToFraction(fraction: number): Step {
  return async ({ page }) => {
    const scrubber = page.getByRole('slider');
    const box = await scrubber.boundingBox();
    invariant(box, 'The scrubber is not visible');
    await scrubber.click({ position: { x: box.width * fraction, y: box.height / 2 } });
  };
}

const pressEpisode = pressControl(/^Ringfall, S2 \w\d · .*\d+\smin/i);
const pauseEpisode = [pressEpisode, waitForPicture, pressControl('player.pause'), waitForFade];
const castEpisode = [...pauseEpisode, pressControl('player.cast'), waitForFade];

defineScenes('player', {
  paused: { steps: pauseEpisode },
  intro: { steps: [...pauseEpisode, seekToFraction(0.08), rotateDevice, waitForFade] },
  countdown: { steps: [...pauseEpisode, seekToFraction(0.88), waitForFade] },
  countdownRotated: { steps: [...pauseEpisode, seekToFraction(0.88), rotateDevice, waitForFade] },
  subtitles: { seed: ['jellyfin'], steps: [...pauseEpisode, pressControl('player.picker.subtitles'), waitForFade] },
  pausedWithSubtitles: {
    steps: [
      ...pauseEpisode,
      pressControl('player.picker.subtitles'),
      pressControl(/^(French|Französisch)/),
      seekToFraction(0.4),
      rotateDevice,
      waitForFade,
    ],
  },
  audio: { steps: [...pauseEpisode, pressControl('player.picker.audio'), waitForFade] },
  quality: { seed: ['jellyfin'], steps: [...pauseEpisode, pressControl('player.picker.quality'), waitForFade] },
  casting: { seed: ['jellyfin'], steps: castEpisode },
  castingRotated: { seed: ['jellyfin'], steps: [...castEpisode, rotateDevice, waitForFade] },
  castingBlocked: { steps: castEpisode },
  loading: {
    seed: ['jellyfin'],
    steps: [waitForContent, setAvailability('hanging'), pressEpisode, waitForFade],
    isLoading: true,
  },
  offline: {
    seed: ['jellyfin'],
    steps: [waitForContent, setAvailability('refusing'), pressEpisode, revealText('remedy.retry')],
  },
});
