import { ServiceError } from '@media-control/services/http/service-error';
import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import type { ServiceMutation } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { describeServiceError } from '@/features/service-state/describe-service-error';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { useLiveAnnouncement } from '@/ui/announcements';
import { Button } from '@/ui/components/controls/button';
import { Banner } from '@/ui/components/feedback/banner';
import { Footnote } from '@/ui/components/lists/footnote';
import { playErrorHaptic } from '@/ui/haptics';

/** Why a form cannot be sent, whichever seasons are selected. */
export type SubmitBlock = 'notPermitted' | 'blocklisted' | 'nothingToRequest' | 'alreadyAdded' | 'notConfigured';

interface SubmitFooterProps<Variables, Result> {
  service: Service;
  label: string;
  mutation: ServiceMutation<Variables, Result>;
  /** Undefined while the form is incomplete. */
  variables: Variables | undefined;
  submitBlock: SubmitBlock | undefined;
}

/** The button that runs `mutation` and closes the sheet, below the last failure or the reason why it is disabled. */
export function SubmitFooter<Variables, Result>({
  service,
  label,
  mutation,
  variables,
  submitBlock,
}: SubmitFooterProps<Variables, Result>): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { error, writeBlock } = mutation;
  const failure = error instanceof ServiceError ? describeServiceError(error, service.name, formatMessage) : undefined;
  useLiveAnnouncement(failure?.title);

  function submitForm(): void {
    if (variables !== undefined) {
      // These callbacks do not run once the sheet is closed, so a late reply cannot pop the screen beneath it.
      mutation.mutate(variables, { onSuccess: () => router.back(), onError: playErrorHaptic });
    }
  }

  return (
    <>
      {failure && <Banner icon={failure.icon} tone={failure.tone} title={failure.title} message={failure.message} />}
      {submitBlock && mutation.isIdle && (
        <Footnote icon={Info}>{formatMessage(`requestSheet.block.${submitBlock}`, { service: service.name })}</Footnote>
      )}
      {!failure && <WriteBlockNote service={service} />}
      <Button
        label={label}
        isLoading={mutation.isPending || mutation.isSuccess}
        isDisabled={variables === undefined || submitBlock !== undefined || writeBlock !== undefined}
        onPress={submitForm}
      />
    </>
  );
}
