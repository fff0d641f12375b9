import { defineScenes } from '../define-scenes';
import { pressControl, revealText } from '../steps';

const buyAnnualPlan = pressControl(['paywall.annual.action', { price: '€14.99' }]);

defineScenes('paywall', {
  services: { url: '/paywall?feature=services', tier: 'free' },
  routingRules: { url: '/paywall?feature=routingRules', tier: 'free' },
  nothingToRestore: {
    url: '/paywall',
    tier: 'free',
    steps: [pressControl('paywall.restore'), revealText('paywall.nothingToRestore.title')],
  },
  pending: { url: '/paywall?store=pending', tier: 'free', steps: [buyAnnualPlan, revealText('paywall.pending.title')] },
  refused: { url: '/paywall?store=refused', tier: 'free', steps: [buyAnnualPlan, revealText('paywall.refused.title')] },
  unreachable: { url: '/paywall?store=unreachable', tier: 'free', steps: [revealText('paywall.unreachable.title')] },
  subscriber: {
    url: '/settings',
    seed: ['jellyfin'],
    tier: 'free',
    steps: [
      pressControl('settings.plan.free'),
      pressControl('paywall.annual.name'),
      buyAnnualPlan,
      revealText('paywall.unlocked'),
      pressControl('settings.plan.pro'),
    ],
  },
  pro: { url: '/paywall' },
});
