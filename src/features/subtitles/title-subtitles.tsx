import { pick } from 'es-toolkit/object/pick';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';

import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { PagedListGroup } from '@/features/title-detail/paged-list-group';
import type { ManagerRecord } from '@/features/title-detail/records/title-records';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { describeSubtitle } from './describe-subtitle';
import { FetchButton } from './fetch-button';
import { SUBTITLE_POLL_INTERVAL_MS, titleSubtitlesQuery } from './queries';

const INITIAL_ROW_COUNT = 3;

/** Title Detail's section for each subtitle manager that lacks a subtitle of the title. */
export function TitleSubtitles({ records }: { records: ManagerRecord[] }): ReactNode {
  const i18n = useI18n();
  const services = useServices('subtitleManager');
  const [firstRecord] = records;
  const parameters = firstRecord && {
    identity: pick(firstRecord.title, ['mediaType', 'tmdbId', 'tvdbId', 'imdbId']),
    name: firstRecord.title.name,
    managerItemIds: records.map(({ title }) => title.itemId),
  };
  const targets = parameters ? services.map((service) => ({ service, parameters })) : [];
  const results = useTargetQueries(titleSubtitlesQuery, targets, { pollIntervalMs: SUBTITLE_POLL_INTERVAL_MS });

  return results.map(
    ({ service, data: subtitles = [] }) =>
      subtitles.length > 0 && (
        <Section key={service.id} size="large" title={i18n.formatMessage('subtitles.missing')} detail={service.name}>
          <PagedListGroup
            items={subtitles}
            initialRowCount={INITIAL_ROW_COUNT}
            renderRow={(subtitle) => (
              <ListRow
                key={subtitle.id}
                leading={<IconTile icon={Captions} />}
                title={describeSubtitle(subtitle, i18n)}
                control={<FetchButton service={service} subtitle={subtitle} />}
              />
            )}
          />
          <WriteBlockNote service={service} />
        </Section>
      ),
  );
}
