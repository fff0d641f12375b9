import { defineScenes } from '../define-scenes';
import { pressControl, revealText } from '../steps';

defineScenes('paywall', {
  services: { url: '/paywall?feature=services', tier: 'free' },
  routingRules: { url: '/paywall?feature=routingRules', tier: 'free' },
  nothingToRestore: {
    url: '/paywall',
    tier: 'free',
    steps: [pressControl('paywall.restore'), revealText('paywall.nothingToRestore.title')],
  },
  pro: { url: '/paywall' },
});
