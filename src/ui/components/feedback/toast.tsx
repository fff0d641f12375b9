import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TextButton } from '../controls/text-button';
import { ListRow } from '../lists/list-row';
import { IconTile } from '../status/icon-tile';

const TILE_PROPS = {
  success: { icon: Check, tone: 'success' },
  error: { icon: CircleAlert, tone: 'danger' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  info: { icon: Info, tone: 'accent' },
} as const;

export interface ToastProps {
  kind: keyof typeof TILE_PROPS;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ kind, title, message, action }: ToastProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.toast}>
        <ListRow
          leading={<IconTile {...TILE_PROPS[kind]} />}
          title={title}
          subtitle={message}
          control={action && <TextButton {...action} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: 'center', paddingHorizontal: theme.spacing.md },
  toast: {
    width: '100%',
    maxWidth: 440,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.surfaceSelected,
    backgroundColor: theme.colors.surfaceFloating,
    boxShadow: `0 8px 24px ${theme.colors.shadow}`,
  },
}));
