import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { SwitchRow } from '@/ui/components/lists/switch-row';

import { FileRow } from './file-row';
import { ImportForm, type MatcherProps } from './import-form';
import { suggestFilmPath } from './match-files';

/** A film has one file, so switching a file on switches the other off. */
export function FilmMatcher(props: MatcherProps): ReactNode {
  const { candidates, title } = props;
  const { formatMessage } = useI18n();
  const [path, setPath] = useState(() => suggestFilmPath(candidates));
  const files = path === undefined ? [] : [{ path, itemId: title.itemId, episodeIds: [] }];

  return (
    <ImportForm {...props} files={files}>
      <ListGroup>
        {candidates.map((candidate) => (
          <FileRow key={candidate.path} candidate={candidate}>
            <SwitchRow
              title={formatMessage('doctor.import.useFile')}
              value={candidate.path === path}
              onValueChange={(isSelected) => setPath(isSelected ? candidate.path : undefined)}
            />
          </FileRow>
        ))}
      </ListGroup>
    </ImportForm>
  );
}
