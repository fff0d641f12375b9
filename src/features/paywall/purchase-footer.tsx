import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import type { Offering } from '@/platform/entitlement/entitlement-provider';
import { Button } from '@/ui/components/controls/button';
import { Text } from '@/ui/components/text';
import { useContentWidthStyle } from '@/ui/navigation/use-screen-scroll-props';
import { spacing } from '@/ui/theme/tokens';

import { CheckoutBanner } from './checkout-banner';
import type { Checkout } from './use-checkout';

/** The purchase button and its terms. They are outside the scroll view, so they are visible in every window size. */
export function PurchaseFooter({ offering, checkout }: { offering: Offering; checkout: Checkout }): ReactNode {
  const { formatMessage } = useI18n();
  const widthStyle = useContentWidthStyle('readable');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { kind, displayPrice: price } = offering;
  const { runningAction, failure, startAction } = checkout;

  return (
    <View style={[styles.footer, widthStyle, { paddingBottom }]}>
      {failure && <CheckoutBanner failure={failure} />}
      <Button
        label={formatMessage(`paywall.${kind}.action`, { price })}
        isLoading={runningAction === kind}
        // A second purchase beside a pending one would be charged as well.
        isDisabled={runningAction === 'restore' || failure === 'pending'}
        onPress={() => startAction(kind)}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {formatMessage(`paywall.${kind}.terms`, { price })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.separator,
  },
}));
