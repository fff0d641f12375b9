import { defineScenes } from '../define-scenes';
import { pressControl, reopenOffline, setAvailability, updateFakeState, waitForContent } from '../steps';

const url = '/requests';

defineScenes('requests', {
  list: { url },
  declineDialog: { url, steps: [waitForContent, pressControl('requests.decline')] },
  empty: { url, seed: ['seerr'], setup: [updateFakeState((state) => state.requests.splice(0))] },
  loading: { url, seed: ['seerr'], setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: ['seerr'], setup: [setAvailability('refusing')] },
  offline: { url, seed: ['seerr'], steps: reopenOffline() },
  noService: { url, seed: ['jellyfin'] },
});
