import { useRouter } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { canAddService, canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Banner } from '@/ui/components/feedback/banner';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { FormScreen } from '@/ui/navigation/form-screen';

import type { Candidate } from './candidate';
import { CandidateRow } from './candidate-row';
import { type ImportRow, summariseRows } from './import-rows';
import { ImportSummary } from './import-summary';
import { useServiceImport } from './use-service-import';

export function ImportList({ serviceId, candidates }: { serviceId: string; candidates: Candidate[] }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const hasPaidTier = useRuntimeState(canUsePaidFeatures);
  const isWithinLimit = useRuntimeState(canAddService);
  const { rows, selectedCandidates, toggleCandidate, importSelection } = useServiceImport(candidates);
  const { phase } = summariseRows(rows);

  function openPaywall(): void {
    router.push('/paywall?feature=services');
  }

  function openForm({ candidate: { containerName }, status }: ImportRow): void {
    router.push({ pathname: '/services/discovered', params: { serviceId, containerName, status } });
  }

  const footer =
    selectedCandidates.length > 0 ? (
      <Button
        label={formatMessage('discovery.import', { count: selectedCandidates.length })}
        onPress={isWithinLimit ? () => void importSelection() : openPaywall}
      />
    ) : (
      <Button
        variant={phase === 'added' ? 'primary' : 'secondary'}
        label={formatMessage('common.done')}
        onPress={() => router.back()}
      />
    );

  return (
    <FormScreen footer={phase !== 'testing' && footer}>
      <ImportSummary rows={rows} />
      {!hasPaidTier && (
        <Banner
          icon={Layers}
          tone="accent"
          title={formatMessage('discovery.freeTier.title')}
          message={formatMessage('discovery.freeTier.message')}
          onPress={openPaywall}
        />
      )}
      <ListGroup>
        {rows.map((row) => (
          <CandidateRow
            key={row.candidate.containerName}
            row={row}
            isSelected={selectedCandidates.includes(row.candidate)}
            onToggle={() => toggleCandidate(row.candidate)}
            onOpenForm={isWithinLimit ? () => openForm(row) : openPaywall}
          />
        ))}
      </ListGroup>
      <Footnote>{formatMessage('discovery.repeatNote')}</Footnote>
    </FormScreen>
  );
}
