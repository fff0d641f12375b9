import type { FormatMessage } from '@/i18n/catalog';

import type { RevocationPlan } from '../setup/account-plan';

export function describeRevocation(
  { automaticNames, manualNames }: RevocationPlan,
  formatMessage: FormatMessage,
): string {
  const paragraphs: string[] = [];
  if (automaticNames.length > 0) {
    paragraphs.push(formatMessage('family.revoke.automatic', { services: automaticNames.join(', ') }));
  }
  if (manualNames.length > 0) {
    paragraphs.push(formatMessage('family.revoke.manual', { services: manualNames.join(', ') }));
  }
  return paragraphs.join('\n\n');
}
