import {
  CREDENTIAL_FIELDS,
  type AuthKind,
  type CredentialField,
  type ServiceDefinition,
} from '@media-control/services/model/service-definition';
import { z } from '@media-control/tree-shaken/zod';

import type { Route } from '@/database/schema/services';
import type { FormatMessage } from '@/i18n/catalog';

import { parseAddressInput } from './address-input';

export const MAX_NAME_LENGTH = 40;
export const MAX_HEADER_COUNT = 10;
const MAX_VALUE_LENGTH = 2048;

/** A token, as RFC 9110 defines it. */
const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]*$/;
/** Android's HTTP client rejects a header value with any other character. */
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const ONE_TIME_CODE_PATTERN = /^(\d{6,8})?$/;
const RESERVED_HEADER_NAMES = ['connection', 'content-length', 'content-type', 'host', 'transfer-encoding'];

interface AddressValues {
  input: string;
  /** The base URL of the service that is being edited. An equal `input` is used without being shortened. */
  savedUrl?: string;
  /** The certificate that the user approved, and the origin that presented it. */
  pin: { origin: string; fingerprint: string } | null;
}

interface HeaderValues {
  name: string;
  value: string;
}

export interface ServiceFormValues extends Record<Route, AddressValues> {
  name: string;
  authKind: AuthKind;
  credentials: Record<CredentialField, string>;
  allowsSelfSigned: boolean;
  proxy: { username: string; password: string; headers: HeaderValues[] };
}

function isDuplicateHeader(headers: HeaderValues[], name: string, index: number): boolean {
  return name !== '' && headers.slice(0, index).some((header) => header.name.toLowerCase() === name.toLowerCase());
}

function createTextSchemas(formatMessage: FormatMessage): Record<'text' | 'headerValue', z.ZodString> {
  const text = z.string().max(MAX_VALUE_LENGTH, formatMessage('serviceValidation.tooLong'));
  const headerValue = text.trim().regex(PRINTABLE_ASCII_PATTERN, formatMessage('serviceValidation.notAscii'));
  return { text, headerValue };
}

export function createProxySchema(
  formatMessage: FormatMessage,
): z.ZodType<ServiceFormValues['proxy'], ServiceFormValues['proxy']> {
  const requiredMessage = formatMessage('serviceValidation.required');
  const { text, headerValue } = createTextSchemas(formatMessage);

  const header = z
    .object({
      name: text
        .trim()
        .regex(HEADER_NAME_PATTERN, formatMessage('serviceValidation.headerName'))
        .refine(
          (name) => !RESERVED_HEADER_NAMES.includes(name.toLowerCase()),
          formatMessage('serviceValidation.reservedHeader'),
        ),
      value: headerValue,
    })
    .refine(({ name, value }) => name !== '' || value === '', { path: ['name'], error: requiredMessage })
    .refine(({ name, value }) => value !== '' || name === '', { path: ['value'], error: requiredMessage });

  return z
    .object({
      username: text.trim().refine((username) => !username.includes(':'), formatMessage('serviceValidation.colon')),
      password: text,
      headers: z.array(header).superRefine((headers, context) => {
        const message = formatMessage('serviceValidation.duplicateHeader');
        headers.forEach(({ name }, index) => {
          if (isDuplicateHeader(headers, name, index)) {
            context.addIssue({ code: 'custom', path: [index, 'name'], message });
          }
        });
      }),
    })
    .refine(({ username, password }) => username !== '' || password === '', {
      path: ['username'],
      error: requiredMessage,
    });
}

export function createServiceFormSchema(
  definition: ServiceDefinition,
  formatMessage: FormatMessage,
): z.ZodType<ServiceFormValues, ServiceFormValues> {
  const requiredMessage = formatMessage('serviceValidation.required');
  const { text, headerValue } = createTextSchemas(formatMessage);

  const address = z.object({
    input: z
      .string()
      .trim()
      .superRefine((input, context) => {
        const result = parseAddressInput(input, definition);
        if (input !== '' && !result.isValid) {
          context.addIssue({ code: 'custom', message: formatMessage(`serviceValidation.${result.problem}`) });
        }
      }),
    savedUrl: z.string().optional(),
    pin: z.object({ origin: z.string(), fingerprint: z.string() }).nullable(),
  });

  return z
    .object({
      name: z.string().trim().min(1, requiredMessage).max(MAX_NAME_LENGTH, formatMessage('serviceValidation.tooLong')),
      local: address,
      remote: address,
      authKind: z.enum(definition.authKinds),
      credentials: z.object({
        apiKey: z.string(),
        apiSecret: z.string(),
        tokenId: z.string(),
        tokenSecret: z.string(),
        oneTimeCode: z.string(),
        token: z.string(),
        username: z.string(),
        password: z.string(),
      }),
      allowsSelfSigned: z.boolean(),
      proxy: createProxySchema(formatMessage),
    })
    .refine(({ local, remote }) => local.input !== '' || remote.input !== '', {
      path: ['local', 'input'],
      error: formatMessage('serviceValidation.noAddress'),
    })
    .superRefine(({ authKind, credentials }, context) => {
      const credentialSchemas: Record<CredentialField, z.ZodString> = {
        apiKey: headerValue.min(1, requiredMessage),
        apiSecret: headerValue.min(1, requiredMessage),
        tokenId: headerValue.min(1, requiredMessage),
        tokenSecret: headerValue.min(1, requiredMessage),
        oneTimeCode: text.trim().regex(ONE_TIME_CODE_PATTERN, formatMessage('serviceValidation.oneTimeCode')),
        token: headerValue.min(1, requiredMessage),
        username: text.trim().min(1, requiredMessage),
        password: definition.allowsEmptyPassword ? text : text.min(1, requiredMessage),
      };
      // The fields of another authKind are hidden and never saved, so their values cannot be errors.
      for (const field of CREDENTIAL_FIELDS[authKind]) {
        const issue = credentialSchemas[field].safeParse(credentials[field]).error?.issues[0];
        if (issue) {
          context.addIssue({ code: 'custom', path: ['credentials', field], message: issue.message });
        }
      }
    });
}
