import type { Book } from '@media-control/services/model/book-library';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { CaptionedProgress } from '@/ui/components/status/captioned-progress';

export function BookProgress({ service, book }: { service: Service; book: Book }): ReactNode {
  const { formatMessage, formatPercent } = useI18n();
  const { id: bookId, isFinished } = book;
  const progress = isFinished ? 1 : book.progress;
  const action = useServiceAction({
    service,
    capability: 'bookLibrary',
    write: async (library) => library.setFinished?.({ bookId, isFinished: !isFinished }),
  });

  return (
    <>
      {progress > 0 && (
        <CaptionedProgress
          caption={
            isFinished
              ? formatMessage('books.finished')
              : formatMessage('books.progress', { percent: formatPercent(progress) })
          }
          progress={progress}
        />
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
