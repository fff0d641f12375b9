import { defineScenes } from '../define-scenes';
import { pressControl, reopenOffline, setAvailability, updateFakeState } from '../steps';

const url = '/calendar';

defineScenes('calendar', {
  month: { url },
  agenda: { url, steps: [pressControl('calendar.view.agenda')] },
  emptyAgenda: {
    url,
    seed: ['radarr'],
    setup: [updateFakeState(({ titles }) => titles.splice(0))],
    steps: [pressControl('calendar.view.agenda')],
  },
  nextMonth: { url, steps: [pressControl('calendar.nextMonth')] },
  filtered: { url, steps: [pressControl('calendar.filter'), pressControl('calendar.kind.episode')] },
  loading: { url, seed: 'all', setup: [setAvailability('hanging')], isLoading: true },
  error: { url, seed: ['sonarr'], setup: [setAvailability('refusing')] },
  oneServiceFailing: { url, seed: 'all', setup: [setAvailability('refusing', ['radarr'])] },
  offline: { url, seed: 'all', steps: reopenOffline() },
  noService: { url, seed: ['jellyfin'] },
});
