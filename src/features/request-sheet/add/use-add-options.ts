import type { QualityProfile, RootFolder } from '@media-control/services/model/library-manager';
import { useState } from 'react';

import { qualityProfilesQuery, rootFoldersQuery } from '@/connections/queries/library-manager-queries';
import { type ServiceResult, useServiceQuery } from '@/connections/queries/use-service-query';
import { useSettings } from '@/connections/use-settings';
import type { Service } from '@/database/schema/services';
import type { AddOptions } from '@/database/settings';

export interface AddOptionsState {
  results: ServiceResult<unknown>[];
  isLoaded: boolean;
  rootFolders: RootFolder[];
  profiles: QualityProfile[];
  /** Undefined until the service has listed at least one root folder and one profile. */
  options: AddOptions | undefined;
  setOptions: (options: AddOptions) => void;
}

/** The root folder and profile chosen for `service`: at first those last used with it, or else its first ones. */
export function useAddOptions(service: Service): AddOptionsState {
  const [optionsByServiceId, setOptionsByServiceId] = useState(useSettings().lastAddOptions);
  const rootFoldersResult = useServiceQuery(rootFoldersQuery, { service, parameters: {} });
  const profilesResult = useServiceQuery(qualityProfilesQuery, { service, parameters: {} });
  const results = [rootFoldersResult, profilesResult];
  const rootFolders = rootFoldersResult.data ?? [];
  const profiles = profilesResult.data ?? [];

  const selectedOptions = optionsByServiceId[service.id];
  const rootFolder = rootFolders.find(({ path }) => path === selectedOptions?.rootFolderPath) ?? rootFolders[0];
  const profile = profiles.find(({ id }) => id === selectedOptions?.qualityProfileId) ?? profiles[0];

  return {
    results,
    isLoaded: results.every(({ data }) => data !== undefined),
    rootFolders,
    profiles,
    options: rootFolder && profile && { rootFolderPath: rootFolder.path, qualityProfileId: profile.id },
    setOptions: (options) => setOptionsByServiceId({ ...optionsByServiceId, [service.id]: options }),
  };
}
