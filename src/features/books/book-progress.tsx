import type { Book } from '@media-control/services/model/book-library';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ProgressBar } from '@/ui/components/status/progress-bar';
import { Text } from '@/ui/components/text';

export function BookProgress({ service, book }: { service: Service; book: Book }): ReactNode {
  const { formatMessage, formatPercent } = useI18n();
  const { id: bookId, title, isFinished } = book;
  const progress = isFinished ? 1 : book.progress;
  const action = useServiceAction({
    service,
    capability: 'bookLibrary',
    write: async (library) => library.setFinished?.({ bookId, isFinished: !isFinished }),
  });

  return (
    <>
      {progress > 0 && (
        <View style={styles.progress}>
          <ProgressBar label={title} progress={progress} tone={isFinished ? 'success' : 'accent'} />
          <Text variant="captionStrong" color={isFinished ? 'success' : 'textSecondary'} align="center">
            {isFinished
              ? formatMessage('books.finished')
              : formatMessage('books.progress', { percent: formatPercent(progress) })}
          </Text>
        </View>
      )}
      <Button
        variant={isFinished ? 'secondary' : 'primary'}
        icon={isFinished ? RotateCcw : Check}
        label={formatMessage(isFinished ? 'books.markUnstarted' : 'books.markFinished')}
        isLoading={action.isPending}
        isDisabled={action.writeBlock !== undefined}
        onPress={() => action.mutate()}
      />
      <WriteBlockNote service={service} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { alignSelf: 'center', width: '50%', gap: theme.spacing.sm, paddingVertical: theme.spacing.xs },
}));
