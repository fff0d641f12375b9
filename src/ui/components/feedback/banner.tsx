import type { ReactNode } from 'react';

import type { Tone } from '../../theme/themes';
import { TextButton, type TextButtonProps } from '../controls/text-button';
import type { IconComponent } from '../icon';
import { Card } from '../layout/card';
import { ListRow } from '../lists/list-row';
import { IconTile } from '../status/icon-tile';

const MIN_MESSAGE_WIDTH = 150;

interface BannerContent {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
}

/** A banner has either a trailing `action`, or `onPress` and a chevron. */
type BannerProps = BannerContent &
  ({ action?: TextButtonProps; onPress?: never } | { action?: never; onPress: () => void });

export function Banner({ icon, tone, title, message, action, onPress }: BannerProps): ReactNode {
  return (
    <Card role="status" aria-live="polite" isPadded={false}>
      <ListRow
        // An accessible row would hide the nested action from VoiceOver.
        accessible={action === undefined}
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={message}
        minTitleWidth={MIN_MESSAGE_WIDTH}
        trailing={action && <TextButton {...action} />}
        onPress={onPress}
      />
    </Card>
  );
}
