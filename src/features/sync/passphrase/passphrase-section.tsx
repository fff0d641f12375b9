import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import type { PassphraseValues } from './passphrase-rules';
import { StrengthHint } from './strength-hint';

/** The fields of `PassphraseValues`, inside a `FormProvider`. */
export function PassphraseSection(): ReactNode {
  const { formatMessage } = useI18n();
  const { control, setFocus } = useFormContext<PassphraseValues>();
  const passphrase = useWatch({ control, name: 'passphrase' });

  return (
    <Section title={formatMessage('passphrase.section')}>
      <ListGroup>
        <ControlledTextField
          isSecret
          autoComplete="off"
          control={control}
          name="passphrase"
          onNext={() => setFocus('confirmation')}
          label={formatMessage('passphrase.label')}
        />
        <ControlledTextField
          isSecret
          autoComplete="off"
          control={control}
          name="confirmation"
          label={formatMessage('passphrase.confirmation')}
        />
        <StrengthHint passphrase={passphrase} />
      </ListGroup>
      <Footnote icon={TriangleAlert} iconTone="warning">
        {formatMessage('passphrase.warning')}
      </Footnote>
    </Section>
  );
}
