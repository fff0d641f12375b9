import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { useSampleMode } from '../use-sample-mode';

export function SampleSection(): ReactNode {
  const { formatMessage } = useI18n();
  const { isSample, isSwitching, toggleSampleMode } = useSampleMode();
  const action = isSample ? 'leave' : 'enter';

  return (
    <ListGroup>
      <ListRow
        leading={isSample ? <IconTile icon={LogOut} size={40} /> : <IconTile icon={FlaskConical} />}
        title={formatMessage(`sampleMode.${action}`)}
        subtitle={formatMessage(`sampleMode.${action}.detail`)}
        isDisabled={isSwitching}
        onPress={toggleSampleMode}
      />
    </ListGroup>
  );
}
