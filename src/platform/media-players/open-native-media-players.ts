import { CastContext, PlayServicesState } from 'react-native-google-cast';

import { createNativeCastSender } from './create-native-cast-sender';
import { createNativeVideoPlayer } from './create-native-video-player';
import type { MediaPlayers } from './media-players';

export async function openNativeMediaPlayers(): Promise<MediaPlayers> {
  const videoPlayer = createNativeVideoPlayer();
  const isCastSupported =
    videoPlayer.target === 'ios' || (await CastContext.getPlayServicesState()) === PlayServicesState.SUCCESS;
  return { videoPlayer, castSender: isCastSupported ? createNativeCastSender() : undefined };
}
