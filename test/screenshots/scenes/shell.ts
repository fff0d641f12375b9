import { defineScenes } from '../define-scenes';

defineScenes('shell', {
  onboarding: { seed: null },
  notFound: { url: '/no-such-route' },
});
