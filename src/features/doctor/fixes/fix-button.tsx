import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { Finding } from '@/database/schema/findings';
import type { MessageId } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';

import { findManualImportStep } from '../findings/finding-state';
import { useFix } from './use-fix';

function getLabelId({ diagnosis, status }: Finding): MessageId {
  if (findManualImportStep(diagnosis)) {
    return 'doctor.matchFiles';
  }
  return status === 'failed' ? 'common.retry' : 'doctor.apply';
}

/** Applies the fix, or opens the manual import. In the Review sheet it is the primary action, and closes the sheet. */
export function FixButton({ finding, isInSheet = false }: { finding: Finding; isInSheet?: boolean }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { startFix, isRunning, blockedService } = useFix(finding);

  function handlePress(): void {
    const importHref = { pathname: '/doctor/import', params: { findingId: finding.id } } as const;
    if (!findManualImportStep(finding.diagnosis)) {
      startFix({ onClosed: isInSheet ? () => router.back() : undefined });
    } else if (isInSheet) {
      router.replace(importHref);
    } else {
      router.push(importHref);
    }
  }

  return (
    <Button
      variant={isInSheet ? 'primary' : 'secondary'}
      size={isInSheet ? 'large' : 'medium'}
      label={formatMessage(getLabelId(finding))}
      isLoading={isRunning}
      isDisabled={!finding.isReviewed || blockedService !== undefined}
      onPress={handlePress}
    />
  );
}
