import type { NewDownload } from '@media-control/services/model/download-client';
import { z } from '@media-control/tree-shaken/zod';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { FieldError } from '@/ui/components/fields/field-error';
import { TextField } from '@/ui/components/fields/text-field';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';
import { Sheet } from '@/ui/navigation/sheet';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';

import { CategoryPicker } from '../category-picker';
import { hasDownloadFeature } from '../entries/download-entry';
import { NoClientMessage } from '../no-client-message';
import { downloadLinkSchema, isMagnetLink } from './download-link';

const formSchema = z.object({ link: downloadLinkSchema });

export function AddDownloadSheet(): ReactNode {
  const { formatMessage } = useI18n();
  const [firstClient, ...otherClients] = useServices('downloadClient');

  return firstClient ? (
    <AddDownloadForm clients={[firstClient, ...otherClients]} />
  ) : (
    <Sheet title={formatMessage('downloads.add.title')}>
      <NoClientMessage layout="card" />
    </Sheet>
  );
}

function AddDownloadForm({ clients }: { clients: [Service, ...Service[]] }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { control, handleSubmit } = useForm({ resolver: createFormResolver(formSchema), defaultValues: { link: '' } });
  const {
    field: { value: linkText, onChange: setLinkText },
    fieldState,
  } = useController({ control, name: 'link' });
  const [destination, setDestination] = useState<{ serviceId: string; category?: string }>();
  const disableGuard = useUnsavedChangesGuard(linkText !== '');

  const suitableClients = clients.filter(
    (client) => !isMagnetLink(linkText) || hasDownloadFeature(client, 'magnetLinks'),
  );
  const service = suitableClients.find(({ id }) => id === destination?.serviceId) ?? suitableClients[0] ?? clients[0];
  const category = destination?.serviceId === service.id ? destination.category : undefined;

  const addition = useServiceAction({
    service,
    capability: 'downloadClient',
    write: (client, download: NewDownload) => client.addDownload(download),
    onSuccess: () =>
      showToast({ kind: 'success', title: formatMessage('downloads.add.done', { service: service.name }) }),
  });

  function closeSheet(): void {
    disableGuard();
    router.back();
  }

  // A callback of `mutate` does not run after unmounting, so a late response cannot close another screen.
  const submitForm = handleSubmit(({ link }) => addition.mutate({ link, category }, { onSuccess: closeSheet }));

  return (
    <Sheet
      title={formatMessage('downloads.add.title')}
      footer={
        <Button
          label={formatMessage('common.add')}
          isLoading={addition.isPending}
          isDisabled={addition.writeBlock !== undefined || suitableClients.length === 0}
          onPress={() => void submitForm()}
        />
      }
    >
      <ListGroup>
        <TextField
          label={formatMessage('downloads.add.link')}
          placeholder="magnet:?xt=…"
          value={linkText}
          onChangeText={setLinkText}
          errorMessage={fieldState.invalid ? formatMessage('downloads.add.invalidLink') : undefined}
          inputMode="url"
          enterKeyHint="done"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        <PickerRow
          title={formatMessage('downloads.add.client')}
          options={suitableClients.map(({ id, name }) => ({ value: id, label: name }))}
          value={service.id}
          isDisabled={suitableClients.length === 1}
          onChange={(serviceId) => setDestination({ serviceId })}
        />
        {hasDownloadFeature(service, 'categories') && (
          <CategoryPicker
            service={service}
            value={category}
            onChange={(value) => setDestination({ serviceId: service.id, category: value })}
          />
        )}
      </ListGroup>
      {suitableClients.length === 0 && <FieldError message={formatMessage('downloads.add.noTorrentClient')} />}
      <WriteBlockNote service={service} />
    </Sheet>
  );
}
