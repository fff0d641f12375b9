import type { Diagnosis } from '@media-control/services/rules/doctor/diagnosis';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { DownloadPoster, POSTER_WIDTH } from '@/features/downloads/download-poster';
import { STATE_TONES } from '@/features/downloads/entries/describe-entry';
import { IconTile } from '@/ui/components/status/icon-tile';

import { CAUSE_STATES, SHARED_CAUSE_ICONS } from './descriptions/cause-styles';

export function FindingArtwork({ diagnosis: { cause, subject } }: { diagnosis: Diagnosis }): ReactNode {
  return subject ? (
    <DownloadPoster entry={subject} />
  ) : (
    <IconTile
      icon={SHARED_CAUSE_ICONS[cause] ?? Stethoscope}
      tone={STATE_TONES[CAUSE_STATES[cause]]}
      size={POSTER_WIDTH}
    />
  );
}
