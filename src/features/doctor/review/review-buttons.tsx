import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { Finding } from '@/database/schema/findings';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';

import { useChangeFinding } from '../findings/use-findings';
import { FixButton } from '../fixes/fix-button';
import { useFix } from '../fixes/use-fix';

export function ReviewButtons({ finding }: { finding: Finding }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const changeFinding = useChangeFinding(finding.id);
  const { isRunning, blockedService } = useFix(finding);
  const hasFix = finding.diagnosis.steps.length > 0;
  const closeSheet = (): void => router.back();

  function dismissFinding(): void {
    changeFinding({ status: 'dismissed' });
    closeSheet();
  }

  function openIndexers(): void {
    closeSheet();
    router.push({ pathname: '/indexers', params: { serviceId: finding.diagnosis.serviceId } });
  }

  const adviceAction =
    finding.diagnosis.cause === 'indexerDown'
      ? { label: formatMessage('indexers.open'), onPress: openIndexers }
      : { label: formatMessage('common.done'), onPress: closeSheet };

  if (finding.status === 'applied') {
    return <Button variant="secondary" label={formatMessage('common.done')} onPress={closeSheet} />;
  }
  if (finding.status === 'dismissed') {
    return (
      <Button
        variant="secondary"
        label={formatMessage('doctor.restore')}
        onPress={() => changeFinding({ status: finding.failure ? 'failed' : 'open' })}
      />
    );
  }
  return (
    <>
      {hasFix && blockedService && <WriteBlockNote service={blockedService} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={formatMessage('doctor.dismiss')}
          isDisabled={isRunning}
          onPress={dismissFinding}
        />
        {hasFix ? <FixButton finding={finding} isInSheet /> : <Button {...adviceAction} />}
      </ButtonRow>
    </>
  );
}
