import type { RequestTarget } from '@media-control/services/model/request-manager';
import type { MediaType } from '@media-control/services/model/title';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';

import { findDefaultTarget } from '../target-choice';
import { TargetLogo } from './target-logo';

const MEDIA_TYPES = ['movie', 'tv'] as const;

interface DefaultTargetsProps {
  service: Service;
  targetsByMediaType: Record<MediaType, RequestTarget[]>;
}

/** Where a request goes when no rule matches. */
export function DefaultTargets({ service, targetsByMediaType }: DefaultTargetsProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <Section title={formatMessage('routing.defaults.title')}>
      <ListGroup>
        {MEDIA_TYPES.map((mediaType) => (
          <ListRow
            key={mediaType}
            leading={<TargetLogo mediaType={mediaType} />}
            title={formatMessage(`mediaType.plural.${mediaType}`)}
            subtitle={
              findDefaultTarget(targetsByMediaType[mediaType], { is4k: false })?.name ?? formatMessage('common.notSet')
            }
          />
        ))}
      </ListGroup>
      <Footnote>{formatMessage('routing.defaults.hint', { service: service.name })}</Footnote>
    </Section>
  );
}
