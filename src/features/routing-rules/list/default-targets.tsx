import type { RequestTarget } from '@media-control/services/model/request-manager';
import type { MediaType } from '@media-control/services/model/title';
import Film from 'lucide-react-native/icons/film';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { findDefaultTarget } from '../target-choice';

const ROWS = [
  { mediaType: 'movie', icon: Film },
  { mediaType: 'tv', icon: Tv },
] as const;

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
        {ROWS.map(({ mediaType, icon }) => (
          <ListRow
            key={mediaType}
            leading={<IconTile icon={icon} />}
            title={formatMessage(`mediaType.plural.${mediaType}`)}
            value={
              findDefaultTarget(targetsByMediaType[mediaType], { is4k: false })?.name ?? formatMessage('common.notSet')
            }
          />
        ))}
      </ListGroup>
      <Footnote>{formatMessage('routing.defaults.hint', { service: service.name })}</Footnote>
    </Section>
  );
}
