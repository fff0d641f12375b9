import { defineScenes } from '../define-scenes';
import { enterQuery, pressControl } from '../steps';

const url = '/smart-home';

defineScenes('smart-home', {
  allRooms: { url },
  climate: { url, steps: [pressControl(/^Kitchen/)] },
  cover: { url, steps: [pressControl(/^Bedroom/)] },
  unlockDialog: { url, steps: [pressControl(/^Hall/), pressControl(/^Front door/)] },
  noMatch: { url, steps: [pressControl('common.search'), enterQuery('sauna')] },
  noService: { url, seed: ['radarr'] },
});
