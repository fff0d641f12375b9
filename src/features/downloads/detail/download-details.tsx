import type { TorrentDetails } from '@media-control/services/model/download-client';
import type { Title } from '@media-control/services/model/title';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useDownloadFinding } from '@/features/doctor/findings/use-findings';
import { FindingBanner } from '@/features/doctor/indicators/finding-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';
import { type Stat, StatGroup } from '@/ui/components/layout/stat-group';
import { Footnote } from '@/ui/components/lists/footnote';

import { DownloadProgress } from '../download-progress';
import { formatRatio } from '../entries/describe-entry';
import { type DownloadEntry, getDownloadId } from '../entries/download-entry';
import { DownloadFacts } from './download-facts';
import { DownloadLinks } from './download-links';

interface DownloadDetailsProps {
  entry: DownloadEntry;
  onOpenTitle: (title: Title) => void;
}

function listTorrentStats({ seedCount, peerCount, ratio }: TorrentDetails, i18n: I18n): Stat[] {
  const { formatMessage, formatNumber } = i18n;
  return compact([
    seedCount !== undefined && { label: formatMessage('downloads.detail.seeds'), value: formatNumber(seedCount) },
    peerCount !== undefined && { label: formatMessage('downloads.detail.peers'), value: formatNumber(peerCount) },
    { label: formatMessage('downloads.detail.ratio'), value: formatRatio(ratio ?? 0, i18n) },
  ]);
}

/** The body of the detail sheet and of the detail pane. */
export function DownloadDetails({ entry, onOpenTitle }: DownloadDetailsProps): ReactNode {
  const i18n = useI18n();
  const finding = useDownloadFinding(getDownloadId(entry));
  const { torrent, failure } = entry.download ?? {};
  const problemMessages = uniq(
    compact([failure?.message, torrent?.trackerMessage, ...(entry.queueItem?.problemMessages ?? [])]),
  );

  return (
    <>
      <DownloadProgress entry={entry} />
      {finding && <FindingBanner finding={finding} />}
      {problemMessages.map((message) => (
        <Footnote key={message} icon={TriangleAlert} iconTone="warning">
          {message}
        </Footnote>
      ))}
      {torrent && <StatGroup stats={listTorrentStats(torrent, i18n)} />}
      {torrent?.isPrivate && <Footnote icon={Lock}>{i18n.formatMessage('downloads.detail.private')}</Footnote>}
      <DownloadFacts entry={entry} />
      <DownloadLinks entry={entry} onOpenTitle={onOpenTitle} />
      <WriteBlockNote service={entry.service} />
    </>
  );
}
