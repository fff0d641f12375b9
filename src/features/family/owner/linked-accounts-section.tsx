import type { AccountWithAccess } from '@media-control/services/model/access-control';
import type { ReactNode } from 'react';

import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { hasCapability } from '@/connections/use-services';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { PickerRow } from '@/ui/components/lists/picker-row';

import { accountsWithAccessQuery } from '../queries';
import { linkAccount } from '../setup/family-actions';
import { listLinkableAccounts } from '../setup/linkable-accounts';
import type { MemberProps } from './member-loader';
import { useFamilyMutation } from './use-family';

function AccountRow({
  family,
  member,
  result,
}: MemberProps & { result: ServiceResult<AccountWithAccess[]> }): ReactNode {
  const { formatMessage } = useI18n();
  const link = useFamilyMutation(linkAccount);
  const { service, data, isLoading } = result;
  const accounts = listLinkableAccounts(data ?? [], { member, members: family.members, serviceId: service.id });
  const rowProps = { leading: <ServiceLogo type={service.type} />, title: service.name };

  if (isLoading && accounts.length === 0) {
    return <ListRow {...rowProps} value={formatMessage('common.loading')} />;
  }
  if (data && accounts.length === 0) {
    return <ListRow {...rowProps} subtitle={formatMessage('family.linked.empty')} />;
  }
  return (
    <PickerRow
      {...rowProps}
      options={[
        { value: undefined, label: formatMessage('common.notSet') },
        ...accounts.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={member.accounts[service.id]?.accountId}
      isDisabled={accounts.length === 0}
      onChange={(accountId) =>
        link.mutate({ memberId: member.id, service, account: accounts.find(({ id }) => id === accountId) })
      }
    />
  );
}

/** Lets the owner name the member's account on each shared server where members sign in themselves. */
export function LinkedAccountsSection({ family, member }: MemberProps): ReactNode {
  const { formatMessage } = useI18n();
  const results = useTargetQueries(
    accountsWithAccessQuery,
    family.sharedServices
      .filter((service) => hasCapability(service, 'accessControl'))
      .map((service) => ({ service, parameters: {} })),
  );

  return (
    results.length > 0 && (
      <Section title={formatMessage('family.linked.title')}>
        <ListGroup>
          {results.map((result) => (
            <AccountRow key={result.service.id} family={family} member={member} result={result} />
          ))}
        </ListGroup>
        {results.map(
          ({ service, error }) =>
            error && <ServiceErrorMessage key={service.id} service={service} error={error} layout="notice" />,
        )}
        <Footnote>{formatMessage('family.linked.note', { name: member.name })}</Footnote>
      </Section>
    )
  );
}
