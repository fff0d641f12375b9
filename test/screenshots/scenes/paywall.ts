import { defineScenes } from '../define-scenes';
import type { Scene } from '../scene';
import { pressControl, revealText, waitForText, waitForTextRemoval } from '../steps';

const freeTier: Scene = { url: '/settings', seed: ['jellyfin'], tier: 'free' };
const openPaywall = pressControl('settings.plan.free');
const buyAnnualPlan = pressControl(/^(Subscribe for|Für 14,99)/);

defineScenes('paywall', {
  services: { ...freeTier, steps: [pressControl('serviceState.addService'), pressControl(/^Radarr/)] },
  routingRules: { ...freeTier, url: '/routing-rules', steps: [pressControl('routing.locked.action')] },
  nothingToRestore: {
    ...freeTier,
    steps: [openPaywall, pressControl('paywall.restore'), revealText('paywall.nothingToRestore.title')],
  },
  pending: {
    ...freeTier,
    url: '/settings?store=pending',
    steps: [openPaywall, buyAnnualPlan, revealText('paywall.pending.title')],
  },
  refused: {
    ...freeTier,
    url: '/settings?store=refused',
    steps: [openPaywall, buyAnnualPlan, revealText('paywall.refused.title')],
  },
  unreachable: {
    ...freeTier,
    url: '/settings?store=unreachable',
    steps: [openPaywall, revealText('paywall.unreachable.title')],
  },
  subscriber: {
    ...freeTier,
    steps: [
      openPaywall,
      buyAnnualPlan,
      waitForText('paywall.unlocked'),
      waitForTextRemoval('paywall.unlocked'),
      pressControl('settings.plan.pro'),
    ],
  },
  pro: { url: '/settings', steps: [pressControl('settings.plan.pro')] },
});
