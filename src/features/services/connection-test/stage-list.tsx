import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';
import type { ColorName } from '@/ui/theme/themes';

import { type AddressResult, getStageStatus, type StageStatus, TEST_STAGES } from './test-report';

const STATUS_ICONS: Record<StageStatus, { icon: IconComponent; color: ColorName }> = {
  pending: { icon: CircleDashed, color: 'textSecondary' },
  running: { icon: CircleEllipsis, color: 'accent' },
  passed: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleX, color: 'danger' },
};

/** How far the test of one address has come. */
export function StageList({ result, productName }: { result: AddressResult; productName: string }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View style={styles.list}>
      {TEST_STAGES.map((stage) => {
        const status = getStageStatus(result, stage);
        const label = formatMessage(`serviceTest.stage.${stage}`, { service: productName });
        return (
          <View
            key={stage}
            accessible
            aria-label={joinLabels([label, formatMessage(`serviceTest.status.${status}`)])}
            style={styles.stage}
          >
            <Icon {...STATUS_ICONS[status]} size={16} />
            <Text variant="caption" color={status === 'pending' ? 'textSecondary' : 'text'}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.lg, rowGap: theme.spacing.xs },
  stage: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
