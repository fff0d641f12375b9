import type { FormatMessage } from '@/i18n/catalog';

import type { RevocationPlan } from '../setup/account-plan';

export function describeRevocation(
  { automaticNames, linkedAccounts, unlinkedNames, manualNames }: RevocationPlan,
  formatMessage: FormatMessage,
): string {
  const paragraphs: string[] = [];
  if (automaticNames.length > 0) {
    paragraphs.push(formatMessage('family.revoke.automatic', { services: automaticNames.join(', ') }));
  }
  if (linkedAccounts.length > 0) {
    const accounts = linkedAccounts.map(({ name, serviceName }) => `${name} (${serviceName})`).join(', ');
    paragraphs.push(formatMessage('family.revoke.linked', { accounts }));
  }
  if (unlinkedNames.length > 0) {
    paragraphs.push(formatMessage('family.revoke.unlinked', { services: unlinkedNames.join(', ') }));
  }
  if (manualNames.length > 0) {
    paragraphs.push(formatMessage('family.revoke.manual', { services: manualNames.join(', ') }));
  }
  return paragraphs.join('\n\n');
}
