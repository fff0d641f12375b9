import { defineScenes } from '../define-scenes';
import { pressControl, revealText, type Step } from '../steps';

const url = '/settings/appearance';

const SPLIT_VIEW_WIDTH = 507;

/** A wide window has a sidebar instead of the corner button. */
const limitWindowWidth: Step = async ({ page }) => {
  const viewport = page.viewportSize();
  if (viewport && viewport.width > SPLIT_VIEW_WIDTH) {
    await page.setViewportSize({ ...viewport, width: SPLIT_VIEW_WIDTH });
  }
};

defineScenes('appearance', {
  overview: { url },
  trueBlack: { url, steps: [pressControl('settings.theme.black'), pressControl('appearance.accent.orange')] },
  layout: { url, steps: [revealText('settings.language')] },
  homeRows: { url: '/settings/home-rows' },
  shortcuts: { url: '/settings/shortcuts' },
  tabs: { url: '/settings/tabs' },
  cornerMenu: {
    url,
    setup: [limitWindowWidth],
    steps: [
      pressControl('appearance.cornerButton'),
      pressControl('appearance.cornerButton.right'),
      pressControl('common.back'),
      pressControl('appearance.cornerButton.open'),
    ],
  },
});
