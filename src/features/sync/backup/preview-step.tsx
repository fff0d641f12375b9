import { useMutation } from '@tanstack/react-query';
import { countBy } from 'es-toolkit/array/countBy';
import { uniq } from 'es-toolkit/array/uniq';
import { useRouter } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { ServiceLogo } from '@/features/services/service-logo';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Banner } from '@/ui/components/feedback/banner';
import { showToast } from '@/ui/components/feedback/show-toast';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { FormScreen } from '@/ui/navigation/form-screen';

import { requestSync } from '../queries';
import { serviceSchema } from '../records/service-record';
import { BackupFailure } from './backup-failure';
import { type Backup, restoreBackup } from './backup-file';

function BackupContents({ records }: Pick<Backup, 'records'>): ReactNode {
  const { formatMessage, formatNumber } = useI18n();
  const services = records
    .filter(({ kindName }) => kindName === 'service')
    .map(({ value }) => serviceSchema.parse(value));
  const otherKindNames = records.map(({ kindName }) => kindName).filter((kindName) => kindName !== 'service');
  const countsByKind = countBy(otherKindNames, (kindName) => kindName);

  return (
    <>
      {services.length > 0 && (
        <Section title={formatMessage('settings.services')} detail={formatNumber(services.length)}>
          <ListGroup>
            {services.map(({ id, type, name, addresses }) => (
              <ListRow
                key={id}
                leading={<ServiceLogo type={type} />}
                title={name}
                subtitle={joinDetails(Object.values(addresses).map(({ url }) => new URL(url).host))}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {otherKindNames.length > 0 && (
        <Section title={formatMessage('backup.otherRecords')}>
          <ListGroup>
            {uniq(otherKindNames).map((kindName) => (
              <ListRow
                key={kindName}
                title={formatMessage(`backup.kind.${kindName}`)}
                value={formatNumber(countsByKind[kindName])}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function PreviewStep({ backup }: { backup: Backup }): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const { formatMessage, formatDate } = useI18n();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => restoreBackup(runtime, backup),
    onSuccess: () => requestSync(runtime),
  });
  const isEmpty = backup.records.length === 0;

  function closeScreens(): void {
    showToast({ kind: 'success', title: formatMessage('backup.restored') });
    router.dismissAll();
  }

  const footer = (
    <Button
      label={formatMessage('backup.restore.confirm')}
      isDisabled={isEmpty}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onSuccess: closeScreens })}
    />
  );

  return (
    <FormScreen footer={footer}>
      {error ? (
        <BackupFailure error={error} />
      ) : (
        <Banner
          icon={FileCheck}
          tone="success"
          title={formatMessage('backup.preview.title', { date: formatDate(backup.savedAtMs) })}
          message={formatMessage(isEmpty ? 'backup.preview.empty' : 'backup.preview.message')}
        />
      )}
      <BackupContents records={backup.records} />
    </FormScreen>
  );
}
