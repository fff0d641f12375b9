import { z } from '@media-control/tree-shaken/zod';

import type { Profile } from '@/database/schema/profiles';
import type { FormatMessage } from '@/i18n/catalog';

export interface ProfileFormValues {
  name: string;
}

export function getProfileName({ name, isSample }: Profile, formatMessage: FormatMessage): string {
  return name ?? formatMessage(isSample ? 'shell.sampleProfile' : 'profiles.defaultName');
}

export function createProfileSchema(
  otherProfiles: Profile[],
  formatMessage: FormatMessage,
): z.ZodType<ProfileFormValues, ProfileFormValues> {
  const otherNames = otherProfiles.map((profile) => getProfileName(profile, formatMessage).toLowerCase());

  return z.object({
    name: z
      .string()
      .trim()
      .min(1, formatMessage('profiles.name.required'))
      .refine((name) => !otherNames.includes(name.toLowerCase()), formatMessage('profiles.name.duplicate')),
  });
}
