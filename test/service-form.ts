import type { ServiceType } from '@media-control/services/registry';

import type { ServiceFormValues } from '@/features/services/form/form-schema';
import { createEmptyFormValues } from '@/features/services/form/form-values';

export interface FormInput extends Partial<Pick<ServiceFormValues, 'name' | 'authKind'>> {
  local?: string;
  remote?: string;
  localPin?: ServiceFormValues['local']['pin'];
  credentials?: Partial<ServiceFormValues['credentials']>;
  proxy?: Partial<ServiceFormValues['proxy']>;
}

/** The values of a valid service form, apart from `input`. */
export function createFormValues(type: ServiceType, input: FormInput = {}): ServiceFormValues {
  const { local = 'http://nas.local', remote = '', localPin = null, credentials, proxy, ...otherValues } = input;
  const emptyValues = createEmptyFormValues(type);
  return {
    ...emptyValues,
    ...otherValues,
    local: { input: local, pin: localPin },
    remote: { input: remote, pin: null },
    credentials: {
      ...emptyValues.credentials,
      apiKey: `${type}-api-key`,
      token: `${type}-token`,
      username: 'alex',
      password: 'alex-password',
      ...credentials,
    },
    proxy: { ...emptyValues.proxy, ...proxy },
  };
}
