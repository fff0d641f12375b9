import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Route, ServiceAddress } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Text } from '@/ui/components/text';

import { Fingerprint } from '../connection-test/fingerprint';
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
    <>
      {address.fingerprint !== undefined && (
        <Fingerprint label={formatMessage('serviceTest.certificate.trusted')} fingerprint={address.fingerprint} />
      )}
      <Fingerprint label={formatMessage('serviceTest.certificate.presented')} fingerprint={presentedFingerprint} />
      <Text variant="caption" color="textSecondary">
        {formatMessage('serviceTest.certificate.advice')}
      </Text>
      <Button
        variant="secondary"
        size="medium"
        icon={ShieldCheck}
        label={formatMessage('serviceTest.certificate.trust')}
        isDisabled={isDisabled}
        onPress={pinCertificate}
      />
    </>
  );
}
