import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { RoutingRule } from '@/database/schema/routing-rules';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import type { MenuItem } from '@/ui/native-views/native-views';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

import type { TargetResolution } from '../match-rules';
import { findSelectedProfile } from '../target-choice';
import { describeConditions } from './describe-conditions';
import { RuleMenu } from './rule-menu';
import { TargetLogo } from './target-logo';

interface RuleRowProps {
  rule: RoutingRule;
  /** Undefined until the request manager's servers are known. */
  resolution: TargetResolution | undefined;
  /** Undefined when there is only one request manager. */
  managerName: string | undefined;
  moveActions: MenuItem[];
}

export function RuleRow({ rule, resolution, managerName, moveActions }: RuleRowProps): ReactNode {
  const router = useRouter();
  const i18n = useI18n();

  function openEditor(): void {
    router.push({ pathname: '/routing-rules/edit', params: { ruleId: rule.id } });
  }

  return (
    <View style={styles.row}>
      <Pressable onPress={openEditor} style={styles.content}>
        <Text variant="headline">{rule.name}</Text>
        <Text variant="caption" color="textSecondary">
          {describeConditions(rule, i18n)}
        </Text>
        {resolution && <RuleTarget rule={rule} resolution={resolution} managerName={managerName} />}
      </Pressable>
      <RuleMenu
        rule={rule}
        items={[{ label: i18n.formatMessage('common.edit'), onSelect: openEditor }, ...moveActions]}
      />
    </View>
  );
}

interface RuleTargetProps extends Pick<RuleRowProps, 'rule' | 'managerName'> {
  resolution: TargetResolution;
}

function RuleTarget({ rule, resolution, managerName }: RuleTargetProps): ReactNode {
  const { formatMessage } = useI18n();
  const formatDetails = useDetailFormatter();
  const isFound = resolution.kind === 'found';
  const color = isFound ? 'accent' : 'warning';

  return (
    <View style={styles.target}>
      {isFound ? (
        <TargetLogo mediaType={rule.mediaType} size={20} />
      ) : (
        <Icon icon={TriangleAlert} size={16} color={color} />
      )}
      <Text variant="captionStrong" color={color} style={styles.targetName}>
        {isFound
          ? formatDetails([
              managerName,
              joinDetails([resolution.target.name, findSelectedProfile(resolution.target, rule)?.name]),
            ])
          : formatMessage(`routing.${resolution.kind}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.xs },
  content: { flex: 1, paddingLeft: theme.spacing.lg, paddingVertical: 14, outlineOffset: -2 },
  target: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 6 },
  targetName: { flex: 1 },
}));
