import type { TitleRecords } from '../records/title-records';
import type { ProgressStatus, TitleProgress } from './title-progress';

const STAGES = ['request', 'release', 'download', 'import', 'library'] as const;

export type Stage = (typeof STAGES)[number];

const STAGE_BY_STATUS: Record<Exclude<ProgressStatus, 'ready'>, Stage> = {
  awaitingApproval: 'request',
  declined: 'request',
  requestFailed: 'request',
  approved: 'release',
  unreleased: 'release',
  searching: 'release',
  queueUnknown: 'release',
  queued: 'download',
  downloading: 'download',
  checking: 'download',
  paused: 'download',
  stalled: 'download',
  downloadFailed: 'download',
  importing: 'import',
  importBlocked: 'import',
  scanning: 'library',
};

interface StepDetails {
  serviceName?: string;
  quality?: string;
  occurredAtMs?: number;
}

export interface TimelineStep extends StepDetails {
  stage: Stage;
  state: 'completed' | 'current' | 'upcoming';
}

/** "1080p" for "Bluray-1080p". A name without a resolution, such as "DVD", is unchanged. */
function shortenQuality(quality: string | undefined): string | undefined {
  return quality?.match(/\d+p/)?.[0] ?? quality;
}

/** The details of each stage, or undefined for a stage that no connected service reports on. */
function getStageDetails(progress: TitleProgress, records: TitleRecords): Record<Stage, StepDetails | undefined> {
  const { request, managerRecord, grabEvent, download, importEvent, libraryRecord } = progress;
  const [firstManager, secondManager] = records.managers;
  const managerName = (managerRecord?.service ?? (secondManager ? undefined : firstManager))?.name;
  const mediaServer = libraryRecord?.service ?? records.mediaServers[0];

  return {
    request: request && { serviceName: records.requestManager?.name, occurredAtMs: request.createdAtMs },
    release: firstManager && {
      serviceName: managerName,
      quality: shortenQuality(grabEvent?.quality ?? download?.quality),
      occurredAtMs: grabEvent?.occurredAtMs ?? download?.addedAtMs,
    },
    download: firstManager && { serviceName: download?.downloadClientName ?? grabEvent?.downloadClientName },
    import: firstManager && { serviceName: managerName, occurredAtMs: importEvent?.occurredAtMs },
    library: mediaServer && { serviceName: mediaServer.name },
  };
}

function getStepState(stageIndex: number, currentIndex: number): TimelineStep['state'] {
  if (stageIndex === currentIndex) {
    return 'current';
  }
  return stageIndex < currentIndex ? 'completed' : 'upcoming';
}

export function createTimelineSteps(progress: TitleProgress, records: TitleRecords): TimelineStep[] {
  const { status } = progress;
  const detailsByStage = getStageDetails(progress, records);
  const currentIndex = status === 'ready' ? STAGES.length : STAGES.indexOf(STAGE_BY_STATUS[status]);
  const stages: readonly Stage[] = status === 'declined' || status === 'requestFailed' ? ['request'] : STAGES;

  return stages.flatMap((stage, stageIndex) => {
    const details = detailsByStage[stage];
    return details ? [{ ...details, stage, state: getStepState(stageIndex, currentIndex) }] : [];
  });
}
