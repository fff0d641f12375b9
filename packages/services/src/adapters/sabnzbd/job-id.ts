import { ServiceError } from '../../http/service-error';

const JOB_ID_PATTERN = /^[\w-]+$/;
const GROUP_KEYWORDS = ['all', 'completed', 'failed'];

/** Refuses the values that SABnzbd reads as many jobs: a keyword or a list. */
export function parseJobId(downloadId = ''): string {
  if (!JOB_ID_PATTERN.test(downloadId) || GROUP_KEYWORDS.includes(downloadId.toLowerCase())) {
    throw new ServiceError('rejected', `downloadId must be one job id; got "${downloadId}"`);
  }
  return downloadId;
}
