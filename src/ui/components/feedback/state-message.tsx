import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../../theme/themes';
import { Button, type ButtonAction } from '../controls/button';
import { ButtonRow } from '../controls/button-row';
import type { IconComponent } from '../icon';
import { Card } from '../layout/card';
import { IconTile } from '../status/icon-tile';
import { Text } from '../text';
import { StateIllustration } from './state-illustration';

interface StateContent {
  icon: IconComponent;
  tone?: Tone;
  /** Replaces the standard picture of the `screen` layout. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

const LAYOUTS = { screen: ScreenLayout, card: CardLayout, notice: NoticeLayout };

export interface StateMessageProps extends StateContent {
  /** `screen` fills its parent. `card` (an empty section) and `notice` (a failed section) draw their own card. */
  layout?: keyof typeof LAYOUTS;
}

/** An empty, error or locked state: what happened, and the next step. */
export function StateMessage({ layout = 'screen', ...content }: StateMessageProps): ReactNode {
  const Layout = LAYOUTS[layout];
  return <Layout {...content} />;
}

function ScreenLayout({
  icon,
  tone = 'accent',
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: StateContent): ReactNode {
  return (
    <View style={styles.screen}>
      {illustration ?? <StateIllustration icon={icon} tone={tone} />}
      <View style={styles.screenText}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="paragraph" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.screenActions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="plain" />}
        </View>
      )}
    </View>
  );
}

function CardLayout({ icon, tone, title, message, action, secondaryAction }: StateContent): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="headline" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" size="medium" style={styles.cardAction} />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" size="medium" style={styles.cardAction} />}
    </Card>
  );
}

function NoticeLayout({ icon, tone, title, message, action, secondaryAction }: StateContent): ReactNode {
  return (
    <Card style={styles.notice}>
      <View style={styles.noticeHeader}>
        <IconTile icon={icon} tone={tone} />
        <View accessible style={styles.noticeText}>
          <Text variant="headline">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </View>
      </View>
      {(action ?? secondaryAction) && (
        <ButtonRow>
          {action && <Button {...action} variant="secondary" size="medium" />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" size="medium" />}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xl,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xxl,
  },
  screenText: { maxWidth: 340, gap: theme.spacing.sm, paddingTop: theme.spacing.xs },
  screenActions: { minWidth: 220, maxWidth: '100%', gap: theme.spacing.xs },
  card: { alignItems: 'center', gap: 10, paddingTop: 22, paddingBottom: 20 },
  cardAction: { marginVertical: -theme.spacing.sm },
  notice: { gap: 14 },
  noticeHeader: { flexDirection: 'row', gap: theme.spacing.md },
  noticeText: { flex: 1, gap: theme.spacing.xxs },
}));
