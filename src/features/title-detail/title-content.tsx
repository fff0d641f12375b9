import type { Title } from '@media-control/services/model/title';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ServiceBanner } from '@/features/service-state/service-banner';
import { TitleSubtitles } from '@/features/subtitles/title-subtitles';

import { TitleActions } from './actions/title-actions';
import { SeasonsSection } from './seasons/seasons-section';
import { CastSection } from './sections/cast-section';
import { HistorySection } from './sections/history-section';
import { Overview } from './sections/overview';
import { ServersSection } from './sections/servers-section';
import { TitleTimeline } from './timeline/title-timeline';
import { TitleColumns } from './title-columns';
import { OverviewSkeleton } from './title-skeleton';
import type { TitleDetail } from './use-title-detail';
import { useTitleLayout } from './use-title-layout';

/** Everything below the hero. */
export function TitleContent({
  title,
  records,
  progress,
  results,
  isLoading,
  isRequestStateLoading,
}: TitleDetail & { title: Title }): ReactNode {
  const { hasTwoColumns } = useTitleLayout();
  const creditLists = compact([records.catalogRecord, ...records.libraryRecords]).map((record) => record.title.credits);
  const credits = creditLists.find((creditList) => creditList.length > 0) ?? [];

  const isSeries = title.mediaType === 'tv';
  const isPlayable = records.libraryRecords.length > 0;
  const timeline = progress && <TitleTimeline progress={progress} records={records} />;
  const status = (
    <>
      <ServiceBanner results={results} />
      {!isPlayable && timeline}
      <TitleActions title={title} records={records} isRequestStateLoading={isRequestStateLoading} />
      {isPlayable && timeline}
    </>
  );
  const description = (
    <>
      {title.overview === undefined && isLoading ? <OverviewSkeleton /> : <Overview title={title} credits={credits} />}
      {isSeries && <SeasonsSection records={records} status={progress?.status} />}
    </>
  );
  const servers = (
    <>
      <ServersSection records={records} />
      <TitleSubtitles records={records.managerRecords} />
    </>
  );
  const castAndHistory = (
    <>
      <CastSection credits={credits} />
      <HistorySection records={records.managerRecords} />
    </>
  );

  if (!hasTwoColumns) {
    return (
      <View style={styles.singleColumn}>
        {status}
        {description}
        {servers}
        {castAndHistory}
      </View>
    );
  }
  // The episodes fill the main column of a series, so its cast and history are in the side column.
  return (
    <TitleColumns
      main={
        <>
          {description}
          {!isSeries && castAndHistory}
        </>
      }
      side={
        <>
          {status}
          {servers}
          {isSeries && castAndHistory}
        </>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  singleColumn: { gap: theme.spacing.md, paddingHorizontal: theme.screenInset },
}));
