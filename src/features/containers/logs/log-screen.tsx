import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { type ContainerContentProps, ContainerRoute } from '../container-route';
import { type BufferedLine, MAX_LINE_COUNT } from './log-buffer';
import { LogList } from './log-list';
import { LogMenu } from './log-menu';
import { LogSkeleton } from './log-skeleton';
import { searchLines } from './log-text';
import { LogToolbar } from './log-toolbar';
import { useContainerLog } from './use-container-log';

export function LogScreen(): ReactNode {
  return <ContainerRoute Content={LogContent} />;
}

/** An update replaces the container, and with it the log. */
function LogContent(props: ContainerContentProps): ReactNode {
  return <LogViewer key={props.entry.container.id} {...props} />;
}

function LogViewer({ service, entry: { container }, result }: ContainerContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { lines: liveLines, error } = useContainerLog(service.id, container, MAX_LINE_COUNT);
  const [pausedLines, setPausedLines] = useState<BufferedLine[]>();
  const [query, setQuery] = useState('');
  const [hasTimestamps, setHasTimestamps] = useState(true);
  const lines = searchLines(pausedLines ?? liveLines ?? [], query);
  const linesRef = useRef<BufferedLine[]>([]);

  useEffect(() => {
    linesRef.current = lines;
  }, [lines]);

  const isFollowing = pausedLines === undefined;
  const hasLines = lines.length > 0;
  const logResult = { ...result, data: liveLines, error };
  const streamState = error ? 'interrupted' : container.state;
  const pauseLog = (): void => setPausedLines(pausedLines ?? liveLines);

  return (
    <>
      <ScreenHeader
        title={container.name}
        subtitle={joinDetails([
          formatMessage('containers.log.state', { state: isFollowing ? streamState : 'notFollowing' }),
          query === '' ? undefined : formatMessage('containers.log.matchCount', { count: lines.length }),
        ])}
        trailing={
          <LogMenu
            containerName={container.name}
            hasLines={hasLines}
            getLines={() => linesRef.current}
            hasTimestamps={hasTimestamps}
            onTimestampsChange={setHasTimestamps}
          />
        }
      />
      {hasLines ? (
        <LogList
          lines={lines}
          query={query}
          hasTimestamps={hasTimestamps}
          isFollowing={isFollowing}
          onDrag={pauseLog}
        />
      ) : (
        <ScrollScreen width="full">
          <QueryView result={logResult} skeleton={<LogSkeleton lineCount={20} />}>
            {() => <EmptyLogMessage isSearching={query !== ''} />}
          </QueryView>
        </ScrollScreen>
      )}
      <LogToolbar
        banner={liveLines && <ServiceBanner results={[logResult]} />}
        query={query}
        isFollowing={isFollowing}
        onQueryChange={setQuery}
        onPause={pauseLog}
        onFollow={() => setPausedLines(undefined)}
      />
    </>
  );
}

function EmptyLogMessage({ isSearching }: { isSearching: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const cause = isSearching ? 'noMatch' : 'empty';

  return (
    <StateMessage
      icon={isSearching ? SearchX : ScrollText}
      title={formatMessage(`containers.log.${cause}.title`)}
      message={formatMessage(`containers.log.${cause}.message`, { count: MAX_LINE_COUNT })}
    />
  );
}
