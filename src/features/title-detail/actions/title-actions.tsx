import type { Title } from '@media-control/services/model/title';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntimeState } from '@/connections/runtime-context';
import { selectWriteBlock } from '@/connections/write-gate';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { getTitleHref } from '@/features/titles/title-link';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';

import type { TitleDetail } from '../use-title-detail';
import { PlayButton } from './play-button';
import { listRequestActions, type RequestAction } from './request-actions';
import { WatchedButton } from './watched-button';

const SECONDARY_KINDS: RequestAction['kind'][] = ['request4k', 'addCopy'];

interface TitleActionsProps extends Pick<TitleDetail, 'records' | 'isRequestStateLoading'> {
  title: Title;
}

export function TitleActions({ title, records, isRequestStateLoading }: TitleActionsProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const blockedServices = useRuntimeState((state) => state.services.filter(({ id }) => selectWriteBlock(state, id)));
  const requestActions = isRequestStateLoading ? [] : listRequestActions(title, records);
  const [libraryRecord] = records.libraryRecords;

  const isBlocked = ({ services }: RequestAction): boolean =>
    services.every((service) => blockedServices.includes(service));
  const noteService = requestActions.find(isBlocked)?.services[0] ?? libraryRecord?.service;

  if (requestActions.length === 0 && !libraryRecord) {
    return null;
  }
  return (
    <>
      {libraryRecord && (
        <View style={styles.playbackRow}>
          <View style={styles.playButton}>
            <PlayButton record={libraryRecord} />
          </View>
          <WatchedButton record={libraryRecord} />
        </View>
      )}
      {requestActions.length > 0 && (
        <ButtonRow>
          {requestActions.map((action) => (
            <Button
              key={action.kind}
              variant={libraryRecord || SECONDARY_KINDS.includes(action.kind) ? 'secondary' : 'primary'}
              icon={Plus}
              label={formatMessage(`title.action.${action.kind}`)}
              isDisabled={isBlocked(action)}
              onPress={() =>
                router.push(getTitleHref(title, '/title/request', action.kind === 'request4k' ? { is4k: 'true' } : {}))
              }
            />
          ))}
        </ButtonRow>
      )}
      {noteService && <WriteBlockNote service={noteService} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  playbackRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  playButton: { flex: 1 },
}));
