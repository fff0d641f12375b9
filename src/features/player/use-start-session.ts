import { useEffect, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';
import type { PlayerLink } from '@/features/titles/player-link';

import { type PlaybackSession, startPlaybackSession } from './session/playback-session';

/** Plays `link` for as long as the component is mounted. Undefined while the device's players open. */
export function useStartSession(
  currentService: Service,
  { serviceId, itemId, mediaType }: PlayerLink,
): PlaybackSession | undefined {
  const runtime = useRuntime();
  // Reloading the list of services creates new objects, which must not restart playback.
  const [service] = useState(currentService);
  const [session, setSession] = useState<PlaybackSession>();

  // Picture-in-picture and casting load the next episode, and follow route changes, in the background.
  useEffect(() => runtime.requestGate.allowBackgroundRequests(), [runtime]);

  useEffect(() => {
    const sessionPromise = runtime.platform
      .openMediaPlayers()
      .then((players) => startPlaybackSession({ runtime, service, players }, { serviceId, itemId, mediaType }));
    void sessionPromise.then(setSession);
    return () => void sessionPromise.then(({ close }) => close());
  }, [runtime, service, serviceId, itemId, mediaType]);

  return session;
}
