import type { ServiceDefinition } from '@media-control/services/model/service-definition';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Route, ServiceAddress } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

import { ResultBadge } from '../connection-test/result-badge';
import { StageList } from '../connection-test/stage-list';
import type { AddressResult } from '../connection-test/test-report';
import { AddressFailure, type RemedyProps } from './address-failure';
import { parseAddressInput, removeUserInfo } from './address-input';
import type { ServiceFormValues } from './form-schema';
import { FormTextField, type TextFieldName } from './form-text-field';

interface AddressFieldProps extends RemedyProps {
  definition: ServiceDefinition;
  route: Route;
  /** Undefined while the input is empty or invalid. */
  address?: ServiceAddress;
  result?: AddressResult;
  /** The credential field then shows the refusal instead. */
  isCredentialRefused: boolean;
  nextName?: TextFieldName;
}

function getExampleAddress({ type, defaultPort }: ServiceDefinition, route: Route): string {
  return route === 'local' ? `192.168.1.20:${defaultPort}` : `${type}.example.com`;
}

/** One address, the URL that it stands for, and the result of its test. */
export function AddressField({
  definition,
  route,
  address,
  result,
  isCredentialRefused,
  nextName,
  ...remedyProps
}: AddressFieldProps): ReactNode {
  const { formatMessage } = useI18n();
  const { control, setValue } = useFormContext<ServiceFormValues>();
  const name = `${route}.input` as const;
  const input = useWatch({ control, name });
  const url = result?.probe?.url ?? address?.url;
  const isUrlShown = url !== undefined && url !== input;
  const error = isCredentialRefused && result?.error?.kind === 'unauthorised' ? undefined : result?.error;

  // An address is not masked, so a password must not stay in it.
  function moveProxyCredentials(): void {
    const parsedInput = parseAddressInput(input, definition);
    if (parsedInput.isValid && parsedInput.proxyCredentials) {
      setValue('proxy.username', parsedInput.proxyCredentials.username, { shouldDirty: true });
      setValue('proxy.password', parsedInput.proxyCredentials.password, { shouldDirty: true });
      setValue(name, removeUserInfo(input), { shouldDirty: true });
    }
  }

  return (
    <View>
      <FormTextField
        name={name}
        nextName={nextName}
        dependentName={route === 'remote' ? 'local.input' : undefined}
        label={formatMessage(`serviceForm.address.${route}`)}
        placeholder={formatMessage('serviceForm.address.example', { address: getExampleAddress(definition, route) })}
        inputMode="url"
        trailing={result && <ResultBadge result={result} />}
        onBlur={moveProxyCredentials}
      />
      {(isUrlShown || result) && (
        <View style={styles.details}>
          {isUrlShown && (
            <Text variant="caption" color="textSecondary">
              {formatMessage('serviceForm.address.resolved', { url })}
            </Text>
          )}
          {result && <StageList result={result} productName={definition.displayName} />}
          {address && error && (
            <AddressFailure
              productName={definition.displayName}
              route={route}
              address={address}
              error={error}
              {...remedyProps}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  details: {
    gap: 10,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.spacing.md,
  },
}));
