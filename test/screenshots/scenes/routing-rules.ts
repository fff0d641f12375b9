import { defineScenes } from '../define-scenes';
import { pressControl } from '../steps';

const url = '/routing-rules';

defineScenes('routing-rules', {
  list: { url },
  empty: { url, seed: ['seerr'] },
  locked: { url, seed: ['seerr'], tier: 'free' },
  noService: { url, seed: ['jellyfin'] },
  form: { url, steps: [pressControl('routing.add')] },
  formErrors: { url, steps: [pressControl('routing.add'), pressControl('common.save')] },
});
