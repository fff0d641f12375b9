import { createDownloadEntry } from '@test/factories/download-entries';
import { createDownload } from '@test/factories/downloads';
import { createService } from '@test/factories/services';

import { getRemovalPrompt } from './removal-prompt';

test.each([
  ['nzbget', undefined, 'clientMessage', ['deleteFiles', 'keepFiles']],
  ['nzbget', 'deleted', 'deletedMessage', ['deleteFiles']],
  ['nzbget', 'kept', 'keptMessage', ['keepFiles']],
  ['aria2', undefined, 'keptMessage', ['keepFiles']],
] as const)('on %s with filesOnRemoval %s, shows %s and offers %j', (type, filesOnRemoval, messageName, choices) => {
  const entry = createDownloadEntry({ service: createService(type), download: createDownload({ filesOnRemoval }) });

  expect(getRemovalPrompt(entry)).toEqual({ messageName, choices });
});
