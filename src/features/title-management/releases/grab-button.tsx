import type { Release } from '@media-control/services/model/library-manager';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { IconCircle } from '@/ui/components/controls/icon-circle';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

interface GrabButtonProps {
  service: Service;
  release: Release;
  isGrabbed: boolean;
  onGrabbed: () => void;
}

export function GrabButton({ service, release, isGrabbed, onGrabbed }: GrabButtonProps): ReactNode {
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const grab = useServiceAction({
    service,
    capability: 'libraryManager',
    write: (manager) => manager.grabRelease({ guid: release.guid, indexerId: release.indexerId }),
    onSuccess: () => {
      showToast({ kind: 'success', title: formatMessage('releases.grabbed') });
      onGrabbed();
    },
  });

  async function grabRelease(): Promise<void> {
    const shouldGrab =
      release.rejections.length === 0 ||
      (await confirm({
        title: formatMessage('releases.rejected.title', { service: service.name }),
        message: release.rejections.join('\n'),
        confirmLabel: formatMessage('releases.rejected.confirm'),
      }));
    if (shouldGrab) {
      grab.mutate();
    }
  }

  if (isGrabbed) {
    return (
      <View accessible role="img" aria-label={formatMessage('releases.grabbed')}>
        <IconCircle icon={Check} variant="plain" color="success" />
      </View>
    );
  }
  return (
    <IconButton
      icon={ArrowDown}
      label={formatMessage('releases.grab', { name: release.name })}
      variant="raised"
      color={release.rejections.length === 0 ? 'accent' : 'textSecondary'}
      isLoading={grab.isPending}
      isDisabled={grab.writeBlock !== undefined}
      onPress={() => void grabRelease()}
    />
  );
}
