import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLiveAnnouncement } from '@/ui/announcements';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';

/** Why a server could not be used. A screen reader announces it. */
export function FailureText({ title, message }: { title: string; message: string }): ReactNode {
  useLiveAnnouncement(joinLabels([title, message]));

  return (
    <View accessible role="alert" aria-live="polite">
      <Text variant="bodyStrong" color="danger">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}
