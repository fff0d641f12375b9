import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SHOWCASE_POSTERS } from '@/connections/showcase-posters';
import { HOME_ROWS } from '@/features/home/rows/row-definitions';
import { HOME_ROW_IDS, type HomeRowId } from '@/features/home/rows/row-ids';
import { useRowLayout } from '@/features/home/rows/use-row-layout';
import { useShortcutLayout } from '@/features/home/use-shortcuts';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { Artwork } from '@/ui/components/media/artwork';
import { Text } from '@/ui/components/text';

import { PreviewTabBar } from './preview-tab-bar';

const CROPPED_ROW_COUNT = 2;
const FULL_ROW_COUNT = 5;
const POSTER_COUNT = 5;
const POSTER_WIDTH = 46;

function PreviewRow({ rowId }: { rowId: HomeRowId }): ReactNode {
  const { formatMessage } = useI18n();
  const startIndex = (HOME_ROW_IDS.indexOf(rowId) * POSTER_COUNT) % (SHOWCASE_POSTERS.length - POSTER_COUNT);

  return (
    <View style={styles.row}>
      <Text variant="tabLabel" allowFontScaling={false}>
        {formatMessage(HOME_ROWS[rowId].titleId)}
      </Text>
      <View style={styles.line}>
        {SHOWCASE_POSTERS.slice(startIndex, startIndex + POSTER_COUNT).map((source, index) => (
          <Artwork key={index} source={source} shape="poster" width={POSTER_WIDTH} />
        ))}
      </View>
    </View>
  );
}

interface HomePreviewProps {
  alwaysShowsTabs?: boolean;
  /** Shows only the lower part of the phone. */
  isCropped?: boolean;
}

/** A miniature of Home on a phone, with the current theme, accent and layout. */
export function HomePreview({ alwaysShowsTabs = false, isCropped = true }: HomePreviewProps): ReactNode {
  const { formatMessage } = useI18n();
  const { visibleRowIds } = useRowLayout();
  const shortcuts = useShortcutLayout().filter(({ isVisible }) => isVisible);

  return (
    <Card accessible role="img" aria-label={formatMessage('appearance.preview')} isPadded={false} style={styles.card}>
      <View aria-hidden style={styles.bezel(isCropped)}>
        <View style={styles.screen(isCropped)}>
          <View style={styles.line}>
            {shortcuts.map(({ id, icon, labelId }) => (
              <View key={id} style={styles.chip}>
                <Icon icon={icon} size={11} color="accent" />
                <Text variant="tabLabel" allowFontScaling={false} numberOfLines={1}>
                  {formatMessage(labelId, { count: 0 })}
                </Text>
              </View>
            ))}
          </View>
          {visibleRowIds.slice(0, isCropped ? CROPPED_ROW_COUNT : FULL_ROW_COUNT).map((rowId) => (
            <PreviewRow key={rowId} rowId={rowId} />
          ))}
          <PreviewTabBar alwaysShowsTabs={alwaysShowsTabs} />
        </View>
      </View>
    </Card>
  );
}

const BEZEL_WIDTH = 5;
const SCREEN_RADIUS = 26;

const styles = StyleSheet.create((theme) => ({
  card: { alignItems: 'center', backgroundColor: theme.tints.accent },
  bezel: (isCropped: boolean) => ({
    marginTop: isCropped ? -(SCREEN_RADIUS + BEZEL_WIDTH) : theme.spacing.xxl,
    marginBottom: isCropped ? theme.spacing.lg : theme.spacing.xxl,
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: theme.colors.surfaceSelected,
    boxShadow: `0 4px 16px ${theme.colors.shadow}`,
  }),
  screen: (isCropped: boolean) => ({
    width: 236,
    height: isCropped ? 232 : 520,
    gap: theme.spacing.sm,
    overflow: 'hidden',
    paddingTop: SCREEN_RADIUS + theme.spacing.md,
    paddingLeft: 10,
    borderRadius: SCREEN_RADIUS,
    backgroundColor: theme.colors.background,
  }),
  row: { gap: theme.spacing.xs },
  line: { flexDirection: 'row', gap: 5 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
  },
}));
