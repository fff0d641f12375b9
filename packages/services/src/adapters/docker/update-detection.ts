import { compact } from 'es-toolkit/array/compact';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import { mapConcurrently } from '../../http/map-concurrently';
import type { UpdateBlocker } from '../../model/container-host';
import { createExpiringCache } from '../container-host/expiring-cache';
import { type DockerApi, ignoreErrorStatus } from './api';
import { type ContainerDetails, distributionSchema, imageSchema } from './schemas';
import { findUpdateBlocker } from './update-blockers';

// Each lookup counts against the registry's rate limit.
const REGISTRY_DIGEST_LIFETIME_MS = 6 * 3_600_000;
const MAX_CONCURRENT_CHECKS = 3;

export interface OutdatedContainer {
  details: ContainerDetails;
  blocker?: UpdateBlocker;
}

/**
 * Compares the digests of each container's image with the one that the registry has for its reference. A container is
 * left out when the lookup is refused, as by a private registry, a socket proxy or Podman, which lacks the route.
 */
export function createUpdateDetector(api: DockerApi): () => Promise<OutdatedContainer[]> {
  const getCachedDigest = createExpiringCache<string | undefined>(REGISTRY_DIGEST_LIFETIME_MS);

  async function fetchRegistryDigest(reference: string): Promise<string | undefined> {
    const distribution = await api
      .requestJson(distributionSchema, { path: `/distribution/${reference}/json`, timeoutMs: LONG_TIMEOUT_MS })
      .catch(ignoreErrorStatus);
    return distribution?.Descriptor.digest;
  }

  async function isOutdated({ Image: imageId, Config: { Image: reference } }: ContainerDetails): Promise<boolean> {
    const isPinned = reference.includes('sha256:');
    if (isPinned) {
      return false;
    }
    const { RepoDigests } = await api.requestJson(imageSchema, { path: `/images/${imageId}/json` });
    const isBuiltLocally = RepoDigests.length === 0;
    if (isBuiltLocally) {
      return false;
    }
    // With the image id in the key, an image that was pulled later is never compared with an older answer.
    const digest = await getCachedDigest(`${reference} ${imageId}`, () => fetchRegistryDigest(reference));
    return digest !== undefined && !RepoDigests.some((repoDigest) => repoDigest.endsWith(`@${digest}`));
  }

  return async () => {
    const summaries = await api.listContainers();

    async function checkContainer(containerId: string): Promise<OutdatedContainer | undefined> {
      const details = await api.inspectContainer(containerId);
      return (await isOutdated(details)) ? { details, blocker: findUpdateBlocker(details, summaries) } : undefined;
    }

    return compact(
      await mapConcurrently(summaries, ({ Id }) => checkContainer(Id).catch(ignoreErrorStatus), MAX_CONCURRENT_CHECKS),
    );
  };
}
