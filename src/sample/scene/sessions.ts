import type { SessionRecord } from '../state/state';
import { ALEX, SAM } from './viewers';

export const SCENE_SESSIONS: SessionRecord[] = [
  {
    id: 'living-room',
    viewer: ALEX,
    videoId: 'the-quiet-band-s1e3',
    deviceName: 'Living Room TV',
    playMethod: 'directPlay',
    elapsedSec: 19 * 60,
  },
  {
    id: 'tablet',
    viewer: SAM,
    videoId: 'the-goldfish-job',
    deviceName: 'iPad',
    playMethod: 'transcode',
    elapsedSec: 24 * 60,
  },
];
