import { defineScenes } from '../define-scenes';
import { pressControl, revealText } from '../steps';

const url = '/settings/appearance';

defineScenes('appearance', {
  overview: { url },
  trueBlack: { url, steps: [pressControl('settings.theme.black'), pressControl('appearance.accent.orange')] },
  layout: { url, steps: [revealText('settings.language')] },
  homeRows: { url: '/settings/home-rows' },
  shortcuts: { url: '/settings/shortcuts' },
  tabs: { url: '/settings/tabs' },
  cornerMenu: {
    url,
    steps: [
      pressControl('appearance.cornerButton'),
      pressControl('appearance.cornerButton.right'),
      pressControl('common.back'),
      pressControl('appearance.cornerButton.open'),
    ],
  },
});
