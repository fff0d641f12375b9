import { type ReactNode, useState } from 'react';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { Columns } from '@/ui/components/layout/columns';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { AlbumGrid } from './album-grid';
import { PhotoGrid } from './photo-grid';
import { photoStorageQuery } from './queries';
import { StorageSummary } from './storage-summary';

const VIEWS = ['timeline', 'albums'] as const;

export function PhotosScreen(): ReactNode {
  return <CapabilityScreen capability="photoLibrary" Content={PhotosContent} />;
}

function PhotosContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  const storageResult = useServiceQuery(photoStorageQuery, { service, parameters: {} });

  const header = (
    <>
      {switcher}
      <Columns
        widthRatio={0.75}
        primary={
          <SegmentedControl
            label={formatMessage('photos.view')}
            options={VIEWS.map((value) => ({ value, label: formatMessage(`photos.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        }
        secondary={<StorageSummary result={storageResult} />}
      />
    </>
  );

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={service.name} />
      {view === 'timeline' ? (
        <PhotoGrid service={service} header={header} />
      ) : (
        <AlbumGrid service={service} header={header} />
      )}
    </>
  );
}
