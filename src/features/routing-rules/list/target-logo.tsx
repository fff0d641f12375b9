import type { MediaType } from '@media-control/services/model/title';
import type { ReactNode } from 'react';

import { ServiceLogo } from '@/features/services/service-logo';

// Seerr's film servers are always Radarr, and its series servers Sonarr.
const SERVICE_TYPES = { movie: 'radarr', tv: 'sonarr' } as const;

export function TargetLogo({ mediaType, size }: { mediaType: MediaType; size?: number }): ReactNode {
  return <ServiceLogo type={SERVICE_TYPES[mediaType]} size={size} />;
}
