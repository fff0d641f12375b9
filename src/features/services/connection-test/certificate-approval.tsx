import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Text } from '@/ui/components/text';

import { Fingerprint } from './fingerprint';

interface CertificateApprovalProps {
  pinnedFingerprint?: string;
  presentedFingerprint: string;
  isDisabled?: boolean;
  onApprove: () => void;
}

export function CertificateApproval({
  pinnedFingerprint,
  presentedFingerprint,
  isDisabled,
  onApprove,
}: CertificateApprovalProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <>
      <View style={styles.fingerprints}>
        {pinnedFingerprint !== undefined && (
          <Fingerprint label={formatMessage('serviceTest.certificate.trusted')} fingerprint={pinnedFingerprint} />
        )}
        <Fingerprint label={formatMessage('serviceTest.certificate.presented')} fingerprint={presentedFingerprint} />
      </View>
      <Text variant="caption" color="textSecondary">
        {formatMessage('serviceTest.certificate.advice')}
      </Text>
      <Button
        variant="secondary"
        size="medium"
        icon={ShieldCheck}
        label={formatMessage('serviceTest.certificate.trust')}
        isDisabled={isDisabled}
        onPress={onApprove}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  fingerprints: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.xl, rowGap: theme.spacing.md },
}));
