import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useOpenTitle } from '@/features/titles/use-open-title';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { Pressable } from '@/ui/components/controls/pressable';
import { Card } from '@/ui/components/layout/card';
import { SwipeableRow } from '@/ui/components/lists/swipeable-row';

import { RequestButtons } from '../request-buttons';
import { useRequestActions } from '../use-request-actions';
import { useRequestTitle } from '../use-request-title';
import type { RequestItem } from './list-items';
import { RequestSummary } from './request-summary';

export function RequestRow({ service, request }: Pick<RequestItem, 'service' | 'request'>): ReactNode {
  const { formatMessage } = useI18n();
  const openTitle = useOpenTitle();
  const { title, isLoading } = useRequestTitle(request);
  const actions = useRequestActions(service, request);
  const canReview = actions.some(({ command }) => command === 'approve');

  return (
    <Card isPadded={false} style={styles.card}>
      <SwipeableRow actions={actions} recyclingKey={`${service.id}/${request.id}`}>
        {(accessibilityProps) => (
          <>
            <Pressable {...accessibilityProps} onPress={() => openTitle(title)} style={styles.summary}>
              <RequestSummary service={service} request={request} title={title} isLoading={isLoading} />
            </Pressable>
            {actions.length > 0 && (
              <View style={styles.menu}>
                <MenuButton
                  variant="plain"
                  label={formatMessage('common.actionsFor', { name: title.name })}
                  items={actions}
                />
              </View>
            )}
          </>
        )}
      </SwipeableRow>
      {canReview && (
        <View style={styles.buttons}>
          <RequestButtons actions={actions} titleName={title.name} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  summary: { padding: theme.spacing.md, borderRadius: theme.radii.card, outlineOffset: -2 },
  menu: { position: 'absolute', top: theme.spacing.xxs, right: theme.spacing.xs },
  buttons: { padding: theme.spacing.md, paddingTop: 0 },
}));
