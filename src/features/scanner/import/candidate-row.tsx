import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { describeServiceError } from '@/features/service-state/describe-service-error';
import { ServiceLogo } from '@/features/services/service-logo';
import type { FormatMessage, MessageId } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { Spinner } from '@/ui/components/feedback/spinner';
import { CheckboxRow } from '@/ui/components/lists/checkbox-row';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge, type BadgeProps } from '@/ui/components/status/badge';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

import type { ImportRow, ImportStatus } from './import-rows';

const SCHEME_PATTERN = /^https?:\/\//;

const BADGES: Partial<Record<ImportStatus, Omit<BadgeProps, 'label'> & { labelId: MessageId }>> = {
  added: { labelId: 'discovery.badge.added', tone: 'success', icon: Check },
  alreadyAdded: { labelId: 'discovery.badge.alreadyAdded' },
  needsSignIn: { labelId: 'discovery.badge.signIn', tone: 'warning', icon: KeyRound },
  keyRefused: { labelId: 'discovery.badge.signIn', tone: 'danger', icon: KeyRound },
  failed: { labelId: 'discovery.badge.failed', tone: 'danger' },
  limitReached: { labelId: 'settings.plan.pro', tone: 'accent' },
};

/** The statuses that the user resolves in the Add Service form. */
const FORM_STATUSES: ImportStatus[] = ['needsSignIn', 'keyRefused', 'failed', 'noAddress', 'limitReached'];

function listDetails({ candidate, status, error }: ImportRow, formatMessage: FormatMessage): (string | undefined)[] {
  const { name, url, addressProblem, apiKey } = candidate;
  if (error) {
    return [describeServiceError(error, name, formatMessage).title];
  }
  if (status === 'keyRefused' || status === 'testing') {
    return [formatMessage(`discovery.detail.${status}`)];
  }
  if (addressProblem) {
    return [formatMessage(`discovery.detail.${addressProblem}`)];
  }
  const hasKeyNote = status === 'selectable' && apiKey !== undefined;
  return [url?.replace(SCHEME_PATTERN, ''), hasKeyNote ? formatMessage('discovery.detail.keyFound') : undefined];
}

interface CandidateRowProps {
  row: ImportRow;
  isSelected: boolean;
  onToggle: () => void;
  onOpenForm: () => void;
}

export function CandidateRow({ row, isSelected, onToggle, onOpenForm }: CandidateRowProps): ReactNode {
  const { formatMessage } = useI18n();
  const formatDetails = useDetailFormatter();
  const { candidate, status } = row;
  const badge = BADGES[status];
  const content = {
    leading: <ServiceLogo type={candidate.type} />,
    title: candidate.name,
    subtitle: formatDetails(listDetails(row, formatMessage)),
  };

  if (status === 'selectable') {
    return <CheckboxRow {...content} isChecked={isSelected} onToggle={onToggle} />;
  }
  if (status === 'testing') {
    return <ListRow {...content} trailing={<Spinner color="accent" />} />;
  }
  return (
    <ListRow
      {...content}
      aria-live="polite"
      trailing={badge && <Badge tone={badge.tone} icon={badge.icon} label={formatMessage(badge.labelId)} />}
      onPress={FORM_STATUSES.includes(status) ? onOpenForm : undefined}
    />
  );
}
