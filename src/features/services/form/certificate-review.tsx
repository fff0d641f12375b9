import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Route, ServiceAddress } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';

import { CertificateApproval } from '../connection-test/certificate-approval';
import type { ServiceFormValues } from './form-schema';

interface CertificateReviewProps {
  route: Route;
  address: ServiceAddress;
  presentedFingerprint: string;
  isDisabled: boolean;
  onTrust: () => void;
}

/** Shows the certificate that an address presented, beside the pinned one if any, and pins it on approval. */
export function CertificateReview({
  route,
  address,
  presentedFingerprint,
  isDisabled,
  onTrust,
}: CertificateReviewProps): ReactNode {
  const { formatMessage } = useI18n();
  const { control, setValue } = useFormContext<ServiceFormValues>();
  const allowsSelfSigned = useWatch({ control, name: 'allowsSelfSigned' });

  function pinCertificate(): void {
    const pin = { origin: new URL(address.url).origin, fingerprint: presentedFingerprint };
    setValue(`${route}.pin`, pin, { shouldDirty: true });
    onTrust();
  }

  if (!allowsSelfSigned) {
    return (
      <Button
        variant="secondary"
        size="medium"
        label={formatMessage('remedy.reviewCertificate')}
        onPress={() => setValue('allowsSelfSigned', true, { shouldDirty: true })}
      />
    );
  }
  return (
    <CertificateApproval
      pinnedFingerprint={address.fingerprint}
      presentedFingerprint={presentedFingerprint}
      isDisabled={isDisabled}
      onApprove={pinCertificate}
    />
  );
}
