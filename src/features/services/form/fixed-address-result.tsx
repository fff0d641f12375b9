import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { describeServiceError } from '@/features/service-state/describe-service-error';
import { useI18n } from '@/i18n/use-i18n';
import { FieldError } from '@/ui/components/fields/field-error';
import { Card } from '@/ui/components/layout/card';

import { StageList } from '../connection-test/stage-list';
import type { AddressResult } from '../connection-test/test-report';

/** The test result of a service that has no address field. The credential field shows a refused credential. */
export function FixedAddressResult({ result, productName }: { result: AddressResult; productName: string }): ReactNode {
  const { formatMessage } = useI18n();
  const { error } = result;

  return (
    <Card style={styles.card}>
      <StageList result={result} productName={productName} />
      {error && error.kind !== 'unauthorised' && (
        <FieldError
          title={`${describeServiceError(error, productName, formatMessage).title}.`}
          message={formatMessage('serviceForm.checkInternet')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({ card: { gap: theme.spacing.md } }));
