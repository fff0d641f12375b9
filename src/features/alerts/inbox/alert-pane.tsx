import type { Alert } from '@media-control/companion-protocol/alerts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useService } from '@/connections/use-services';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import { DetailPane } from '@/ui/navigation/detail-pane';

import { ALERT_STYLES } from '../alert-styles';
import { describeAlert } from '../describe-alert';
import { getSubjectLink } from '../subject-link';
import { useAlertTitle } from './use-alert-title';

const OVERVIEW_LINE_COUNT = 5;

/** The selected alert, beside the inbox on a wide screen. */
export function AlertPane({ alert }: { alert: Alert }): ReactNode {
  const router = useRouter();
  const i18n = useI18n();
  const service = useService(alert.serviceId);
  const mediaTitle = useAlertTitle(alert);
  const { title, body } = describeAlert(alert, i18n);
  const link = getSubjectLink(alert);
  const time = joinDetails([
    i18n.formatDate(alert.occurredAtMs, 'weekdayDayMonth'),
    i18n.formatTime(alert.occurredAtMs),
  ]);

  return (
    <DetailPane>
      {mediaTitle?.backdrop && <TitleArtwork image={mediaTitle.backdrop} shape="backdrop" />}
      <View style={styles.header}>
        <IconTile {...ALERT_STYLES[alert.event]} size={48} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      </View>
      {mediaTitle?.overview !== undefined && (
        <Text variant="paragraph" numberOfLines={OVERVIEW_LINE_COUNT}>
          {mediaTitle.overview}
        </Text>
      )}
      <ListGroup>
        <ListRow title={i18n.formatMessage('alerts.detail.time')} value={time} />
        {service && <ListRow title={i18n.formatMessage('alerts.detail.service')} value={service.name} />}
      </ListGroup>
      {link && <Button label={i18n.formatMessage(link.labelId)} onPress={() => router.navigate(link.href)} />}
    </DetailPane>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', gap: theme.spacing.md, paddingVertical: theme.spacing.xs },
  titles: { flex: 1 },
}));
