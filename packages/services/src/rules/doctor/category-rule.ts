import { millisecondsInDay } from 'date-fns/constants';

import type { MediaType } from '../../model/title';
import { isDownloadFinished } from '../download-progress';
import { parseReleaseName } from '../release-name';
import type { DownloadRuleResult, FixStep } from './diagnosis';
import { collectMessages } from './evidence';
import { planManualImport } from './fix-plans';
import { hasRejection } from './import-rules';
import type { DownloadContext, ManagerSnapshot } from './snapshot';

/** An older download without a category is taken to be seeding on purpose. */
const MAX_COMPLETION_AGE_MS = 2 * millisecondsInDay;

function inferMediaType(releaseName: string): MediaType | undefined {
  const { seasonNumber, year } = parseReleaseName(releaseName);
  if (seasonNumber !== undefined) {
    return 'tv';
  }
  return year === undefined ? undefined : 'movie';
}

function findCategory({ client }: DownloadContext, { configuredClients }: ManagerSnapshot): string | undefined {
  return configuredClients?.find(({ serviceType }) => serviceType === client?.serviceType)?.category;
}

/** A manager does not list a download outside its category, so the manager is inferred from the release name. */
function findIntendedManager(context: DownloadContext, managers: ManagerSnapshot[]): ManagerSnapshot | undefined {
  const { client, download } = context;
  if (!client || !download || download.category !== undefined || !isDownloadFinished(download)) {
    return undefined;
  }
  const isRecent = client.readAtMs - (download.completedAtMs ?? 0) <= MAX_COMPLETION_AGE_MS;
  const mediaType = isRecent ? inferMediaType(download.title) : undefined;
  return (
    mediaType &&
    managers.find((manager) => manager.mediaType === mediaType && findCategory(context, manager) !== undefined)
  );
}

function planCategoryChange(context: DownloadContext, manager: ManagerSnapshot): FixStep[] | undefined {
  const { client, downloadId } = context;
  const category = findCategory(context, manager);
  if (category === undefined || !client?.features.includes('categories')) {
    return undefined;
  }
  return [{ action: 'setCategory', serviceId: client.serviceId, downloadIds: [downloadId], category }];
}

export function detectMissingCategory(
  context: DownloadContext,
  managers: ManagerSnapshot[],
): DownloadRuleResult | undefined {
  if (context.manager && !hasRejection(context, /not in a category/i)) {
    return undefined;
  }
  const manager = context.manager ?? findIntendedManager(context, managers);
  return (
    manager && {
      cause: 'missingCategory',
      managerId: manager.serviceId,
      evidence: collectMessages([context]),
      steps: planCategoryChange(context, manager) ?? planManualImport(context),
    }
  );
}
