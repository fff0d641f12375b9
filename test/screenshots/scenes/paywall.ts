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
  subscriber: {
    url: '/settings',
    seed: ['jellyfin'],
    tier: 'free',
    steps: [
      pressControl('settings.plan.free'),
      pressControl('paywall.annual.name'),
      pressControl(['paywall.annual.action', { price: '€14.99' }]),
      revealText('paywall.unlocked'),
      pressControl('settings.plan.pro'),
    ],
  },
  pro: { url: '/paywall' },
});
