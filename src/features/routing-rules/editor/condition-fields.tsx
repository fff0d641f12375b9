import type { MediaType } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';

import { convertGenreId } from '../genres';
import { listGenreOptions, listLanguageOptions } from './condition-options';
import { type RuleForm, YEAR_RANGE } from './rule-form';

const MEDIA_TYPES: MediaType[] = ['movie', 'tv'];
const YEAR_DIGIT_COUNT = 4;

export function ConditionFields({ control, setValue }: Pick<RuleForm, 'control' | 'setValue'>): ReactNode {
  const i18n = useI18n();
  const { formatMessage } = i18n;
  const { value: mediaType, onChange: setMediaType } = useController({ control, name: 'mediaType' }).field;
  const { value: genreId, onChange: setGenreId } = useController({ control, name: 'genreId' }).field;
  const { value: language, onChange: setLanguage } = useController({ control, name: 'language' }).field;

  // Films and series have different genres, and the same server id means a different server.
  function changeMediaType(newMediaType: MediaType): void {
    if (newMediaType !== mediaType) {
      setMediaType(newMediaType);
      setGenreId(genreId === null ? null : convertGenreId(genreId, newMediaType));
      setValue('target', null, { shouldDirty: true });
    }
  }

  return (
    <Section title={formatMessage('routing.conditions')}>
      <SegmentedControl
        label={formatMessage('routing.mediaType')}
        options={MEDIA_TYPES.map((value) => ({ value, label: formatMessage(`mediaType.plural.${value}`) }))}
        value={mediaType}
        onChange={changeMediaType}
      />
      <ListGroup>
        <PickerRow
          title={formatMessage('routing.genre')}
          options={listGenreOptions(mediaType, i18n)}
          value={genreId}
          onChange={setGenreId}
        />
        <PickerRow
          title={formatMessage('routing.language')}
          options={listLanguageOptions(i18n)}
          value={language}
          onChange={setLanguage}
        />
        <ControlledTextField
          control={control}
          name="minYear"
          label={formatMessage('routing.minYear')}
          placeholder={formatMessage('routing.anyYear')}
          returnKeyType="done"
          invalidMessage={formatMessage('routing.minYear.error', YEAR_RANGE)}
          inputMode="numeric"
          maxLength={YEAR_DIGIT_COUNT}
        />
      </ListGroup>
      {genreId === 'anime' && <Footnote>{formatMessage('routing.animeHint')}</Footnote>}
    </Section>
  );
}
