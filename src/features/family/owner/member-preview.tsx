import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { Avatar } from '@/ui/components/media/avatar';

import { FamilyHeading } from '../family-heading';
import type { MemberFormValues } from './member-form-schema';

/** The member whose name is being typed into the enclosing form. */
export function MemberPreview(): ReactNode {
  const { formatMessage } = useI18n();
  const typedName = useWatch<MemberFormValues, 'name'>({ name: 'name' });
  const name = typedName.trim() || formatMessage('family.member.new');

  return (
    <FamilyHeading
      hasPosters
      size="large"
      illustration={<Avatar name={name} size={88} />}
      title={name}
      message={formatMessage('family.member.summary')}
    />
  );
}
