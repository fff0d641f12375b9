import { type DownloadEntry, hasDownloadFeature } from '../entries/download-entry';

export type RemovalChoice = 'deleteFiles' | 'keepFiles';

interface RemovalPrompt {
  messageName: 'managerMessage' | 'clientMessage' | 'keptMessage' | 'deletedMessage';
  choices: [RemovalChoice] | [RemovalChoice, RemovalChoice];
}

/** Offers only what the entry's service will really do with the files. */
export function getRemovalPrompt({ service, download }: DownloadEntry): RemovalPrompt {
  if (!download) {
    return { messageName: 'managerMessage', choices: ['deleteFiles', 'keepFiles'] };
  }
  if (download.filesOnRemoval === 'deleted') {
    return { messageName: 'deletedMessage', choices: ['deleteFiles'] };
  }
  if (download.filesOnRemoval === 'kept' || !hasDownloadFeature(service, 'deleteFiles')) {
    return { messageName: 'keptMessage', choices: ['keepFiles'] };
  }
  return { messageName: 'clientMessage', choices: ['deleteFiles', 'keepFiles'] };
}
