import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ActionRow } from '@/ui/components/lists/action-row';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';

import { MAX_HEADER_COUNT, type ServiceFormValues } from './form-schema';
import { FormTextField } from './form-text-field';

/** The Basic credentials and custom headers that a reverse proxy asks for. */
export function ProxyFields(): ReactNode {
  const { formatMessage } = useI18n();
  const { fields: headers, append, remove } = useFieldArray<ServiceFormValues>({ name: 'proxy.headers' });

  return (
    <>
      <Section title={formatMessage('serviceForm.proxy.signIn')}>
        <ListGroup>
          <FormTextField
            name="proxy.username"
            nextName="proxy.password"
            label={formatMessage('serviceForm.proxy.username')}
          />
          <FormTextField name="proxy.password" label={formatMessage('serviceForm.proxy.password')} isSecret />
        </ListGroup>
      </Section>
      {headers.map(({ id }, index) => (
        <Section
          key={id}
          title={formatMessage('serviceForm.header', { number: index + 1 })}
          action={{ label: formatMessage('common.remove'), onPress: () => remove(index) }}
        >
          <ListGroup>
            <FormTextField
              name={`proxy.headers.${index}.name`}
              nextName={`proxy.headers.${index}.value`}
              label={formatMessage('serviceForm.header.name')}
              keyboardType="ascii-capable"
            />
            <FormTextField
              name={`proxy.headers.${index}.value`}
              label={formatMessage('serviceForm.header.value')}
              isSecret
            />
          </ListGroup>
        </Section>
      ))}
      {headers.length < MAX_HEADER_COUNT && (
        <ListGroup>
          <ActionRow
            icon={Plus}
            title={formatMessage('serviceForm.header.add')}
            onPress={() => append({ name: '', value: '' })}
          />
        </ListGroup>
      )}
      <Footnote>{formatMessage('serviceForm.proxy.note')}</Footnote>
    </>
  );
}
