import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';

/** The stores require both links beside a subscription. The publisher sets their addresses at build time. */
export function LegalLinks(): ReactNode {
  const { formatMessage } = useI18n();
  const termsUrl = process.env.EXPO_PUBLIC_TERMS_URL;
  const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;

  if (!termsUrl || !privacyUrl) {
    return null;
  }
  return (
    <ButtonRow>
      <Button
        variant="plain"
        size="medium"
        label={formatMessage('paywall.termsOfUse')}
        onPress={() => void openURL(termsUrl)}
      />
      <Button
        variant="plain"
        size="medium"
        label={formatMessage('paywall.privacyPolicy')}
        onPress={() => void openURL(privacyUrl)}
      />
    </ButtonRow>
  );
}
