import type { Cause } from '@media-control/services/rules/doctor/diagnosis';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { IconComponent } from '@/ui/components/icon';

/** The state of the downloads that a cause affects, which gives a badge its word and its tone. */
export const CAUSE_STATES: Record<Cause, 'stalled' | 'importBlocked' | 'failed'> = {
  noSeeds: 'stalled',
  stalled: 'stalled',
  noMetadata: 'stalled',
  allTorrentsStalled: 'stalled',
  missingFiles: 'failed',
  missingArticles: 'failed',
  passwordRequired: 'failed',
  clientError: 'failed',
  diskFull: 'failed',
  storageOffline: 'failed',
  clientUnreachable: 'failed',
  indexersFailing: 'failed',
  indexerDown: 'failed',
  missingCategory: 'importBlocked',
  unsafeFile: 'importBlocked',
  wrongPath: 'importBlocked',
  sampleFile: 'importBlocked',
  archive: 'importBlocked',
  permissionDenied: 'importBlocked',
  unmatchedTitle: 'importBlocked',
  notAnUpgrade: 'importBlocked',
  importRejected: 'importBlocked',
  libraryDiskFull: 'importBlocked',
};

/** A shared cause has no poster. */
export const SHARED_CAUSE_ICONS: Partial<Record<Cause, IconComponent>> = {
  diskFull: HardDrive,
  libraryDiskFull: HardDrive,
  storageOffline: HardDrive,
  allTorrentsStalled: WifiOff,
  clientUnreachable: Unplug,
  indexersFailing: SearchX,
  indexerDown: SearchX,
};
