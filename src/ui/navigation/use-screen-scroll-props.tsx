import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

import { sizes, spacing } from '../theme/tokens';
import { useScreenInset } from '../theme/use-screen-inset';
import { useBottomInset } from './navigation-metrics';

/** `readable` is a centred column, `full` has only the screen inset, and `edgeToEdge` has no inset. */
type ContentWidth = 'readable' | 'full' | 'edgeToEdge';

export interface ScreenScrollOptions {
  width?: ContentWidth;
  /** Starts the content at the top of the window, under an `overlay` header. */
  isUnderHeader?: boolean;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

type ScreenScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'contentInsetAdjustmentBehavior'
  | 'keyboardShouldPersistTaps'
  | 'refreshControl'
  | 'scrollIndicatorInsets'
>;

export function useContentWidthStyle(width: ContentWidth): ViewStyle {
  const inset = useScreenInset();
  const stylesByWidth: Record<ContentWidth, ViewStyle> = {
    readable: {
      paddingHorizontal: inset,
      width: '100%',
      maxWidth: sizes.readableWidth + 2 * inset,
      alignSelf: 'center',
    },
    full: { paddingHorizontal: inset },
    edgeToEdge: {},
  };
  return stylesByWidth[width];
}

function useRefreshControl({ isUnderHeader, onRefresh }: ScreenScrollOptions): ScrollViewProps['refreshControl'] {
  const { colors } = useUnistyles().theme;
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (onRefresh === undefined) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={isUnderHeader ? insets.top : undefined}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => {
          setIsRefreshing(false);
        });
      }}
    />
  );
}

/** Props for the FlashList or ScrollView that fills a screen. Its content clears the header, tab bar and home indicator. */
export function useScreenScrollProps(options: ScreenScrollOptions = {}): ScreenScrollProps {
  const { width = 'readable', isUnderHeader = false } = options;
  const widthStyle = useContentWidthStyle(width);
  const refreshControl = useRefreshControl(options);
  const bottomInset = useBottomInset();
  const tabBarInset = bottomInset - useSafeAreaInsets().bottom;
  // The automatic adjustment of iOS adds the translucent header and the safe area, but knows nothing of our tab bar.
  const isAdjustedBySystem = Platform.OS === 'ios' && !isUnderHeader;

  return {
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    contentInsetAdjustmentBehavior: isAdjustedBySystem ? 'automatic' : 'never',
    scrollIndicatorInsets: { bottom: tabBarInset },
    contentContainerStyle: {
      ...widthStyle,
      flexGrow: 1,
      paddingTop: isUnderHeader ? 0 : spacing.sm,
      paddingBottom: (isAdjustedBySystem ? tabBarInset : bottomInset) + spacing.xl,
    },
  };
}
