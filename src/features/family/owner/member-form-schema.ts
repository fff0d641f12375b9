import { z } from '@media-control/tree-shaken/zod';

import { createProxySchema, MAX_NAME_LENGTH, type ServiceFormValues } from '@/features/services/form/form-schema';
import type { FormatMessage } from '@/i18n/catalog';

/** A subset of the service form's values, so that its field components apply. */
export type MemberFormValues = Pick<ServiceFormValues, 'name' | 'proxy'>;

export function createMemberFormSchema(
  existingNames: string[],
  formatMessage: FormatMessage,
): z.ZodType<MemberFormValues, MemberFormValues> {
  const usedNames = existingNames.map((name) => name.toLowerCase());
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, formatMessage('serviceValidation.required'))
      .max(MAX_NAME_LENGTH, formatMessage('serviceValidation.tooLong'))
      .refine((name) => !usedNames.includes(name.toLowerCase()), formatMessage('family.member.duplicateName')),
    proxy: createProxySchema(formatMessage),
  });
}
